import { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { AppThunk } from '../../store/createStore';
import { RecorderStatus } from '../../store/recorderSlice';
import {
  pauseRecording,
  resumeRecording,
  startRecording,
  stopRecording,
} from '../../store/recorderThunks';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Icon, IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const BUTTON_SIZE = 76;

interface RecorderControlsProps {
  caseId: string;
  status: RecorderStatus;
  canRecord: boolean;
}

export function RecorderControls({ caseId, status, canRecord }: RecorderControlsProps): ReactNode {
  const styles = useStyles();
  if (status === 'idle' || status === 'starting') {
    return (
      <View style={styles.controls}>
        <RecorderButton
          isPrimary
          label="Record"
          icon="microphone"
          isDisabled={!canRecord}
          action={startRecording(caseId)}
        />
      </View>
    );
  }
  const isPaused = status === 'paused';
  const isSaving = status === 'saving';
  return (
    <View style={styles.controls}>
      <RecorderButton
        label={isPaused ? 'Resume' : 'Pause'}
        icon={isPaused ? 'microphone' : 'pause'}
        isDisabled={isSaving}
        action={isPaused ? resumeRecording() : pauseRecording()}
      />
      <RecorderButton
        isPrimary
        label="Stop"
        icon="stop"
        isDisabled={isSaving}
        action={stopRecording()}
      />
    </View>
  );
}

interface RecorderButtonProps {
  label: string;
  icon: IconName;
  action: AppThunk<unknown>;
  isPrimary?: boolean;
  isDisabled: boolean;
}

function RecorderButton({
  label,
  icon,
  action,
  isPrimary,
  isDisabled,
}: RecorderButtonProps): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();

  function handlePress(): void {
    haptics.playFeedback('selection');
    dispatch(action);
  }

  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={handlePress} style={styles.button}>
      <View style={[styles.circle, isPrimary && styles.primaryCircle]}>
        <Icon name={icon} size={34} color={isPrimary ? 'background' : 'textSecondary'} />
      </View>
      <AppText variant="small" color="textSecondary">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xxl + spacing.sm },
  button: { alignItems: 'center', gap: spacing.sm },
  circle: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  primaryCircle: { backgroundColor: colors.danger },
}));
