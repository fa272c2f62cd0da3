import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NewPinEntry } from '../../components/lock/NewPinEntry';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ToastHost } from '../../components/ui/ToastHost';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { setUpLock } from '../../store/lockCredentialThunks';
import { useUpdateSettingsMutation } from '../../store/settingsApi';
import { spacing } from '../../theme/metrics';

export function LockSetupScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const [updateSettings] = useUpdateSettingsMutation();
  const showOutcome = useOutcomeToast();
  return (
    <Screen>
      <View style={styles.header}>
        <Button
          label="Skip"
          variant="text"
          onPress={() => showOutcome(updateSettings({ lockStatus: 'skipped' }).unwrap())}
        />
      </View>
      <NewPinEntry title="Choose a PIN" onConfirmed={pin => dispatch(setUpLock(pin))} />
      <ToastHost />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-end', padding: spacing.xs },
});
