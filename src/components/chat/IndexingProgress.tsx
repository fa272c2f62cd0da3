import { ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectChatIndexing } from '../../store/chatSlice';
import { startChatIndexing, stopChatIndexing } from '../../store/chatThunks';
import { spacing } from '../../theme/metrics';
import { getUserMessage } from '../../utils/errors';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { ProgressCard } from '../ui/ProgressCard';
import { MessageSkeleton } from './MessageSkeleton';

/** Starts or resumes the indexing of a chat when it mounts, and shows how far it is. */
export function IndexingProgress({ evidenceId }: { evidenceId: string }): ReactNode {
  const dispatch = useAppDispatch();
  const indexing = useAppSelector(state => selectChatIndexing(state, evidenceId));
  const resumeIndexing = (): unknown => dispatch(startChatIndexing({ evidenceId }));

  useEffect(() => {
    dispatch(startChatIndexing({ evidenceId }));
  }, [dispatch, evidenceId]);

  if (indexing?.status !== 'failed') {
    return (
      <>
        <View style={styles.progress}>
          <ProgressCard
            label="Reading the messages"
            fraction={(indexing?.percent ?? 0) / 100}
            onStop={() => dispatch(stopChatIndexing(evidenceId))}
          />
        </View>
        <MessageSkeleton />
      </>
    );
  }
  return indexing.code === 'aborted' ? (
    <EmptyState
      illustration="evidence"
      title="Reading stopped"
      message="The file is saved. You can continue from where it stopped."
    >
      <Button label="Continue reading" onPress={resumeIndexing} />
    </EmptyState>
  ) : (
    <ErrorState
      title="This chat could not be read"
      message={getUserMessage(indexing)}
      onRetry={resumeIndexing}
    />
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
