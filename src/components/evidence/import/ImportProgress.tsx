import { ReactNode } from 'react';
import { View, StyleProp, ViewStyle } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { stopBatch } from '../../../store/importThunks';
import { Progress } from '../../../types/jobs';
import { formatInteger } from '../../../utils/format';
import { ProgressCard } from '../../ui/ProgressCard';

function formatProgress({ completed, total }: Progress): string {
  const fileNumber = Math.min(Math.floor(completed) + 1, total);
  return total === 1
    ? 'Adding your file'
    : `Adding ${formatInteger(fileNumber)} of ${formatInteger(total)}`;
}

/** One card for each running import of the case. `style` applies to each card. */
export function ImportProgress({
  caseId,
  style,
}: {
  caseId: string;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const dispatch = useAppDispatch();
  const batches = useAppSelector(state => state.import.batches);

  return Object.values(batches)
    .filter(batch => batch.caseId === caseId)
    .map(
      ({ id, progress, isCameraPhoto }) =>
        progress && (
          <View key={id} style={style}>
            <ProgressCard
              label={formatProgress(progress)}
              fraction={progress.completed / progress.total}
              // Stopping would discard the only copy of a camera photo.
              onStop={isCameraPhoto ? undefined : () => dispatch(stopBatch(id))}
            />
          </View>
        ),
    );
}
