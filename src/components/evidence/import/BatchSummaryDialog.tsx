import { useNavigation } from '@react-navigation/native';
import { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { ImportBatch } from '../../../store/importSlice';
import { closeBatch, retryBatch } from '../../../store/importThunks';
import { ColorName } from '../../../theme/Theme';
import { canRetryImport } from '../../../usecases/evidence/importBatch';
import { formatCount } from '../../../utils/format';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Icon, IconName } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { FileProblemList } from './FileProblemList';

function getSummaryTitle({ fileCount, addedIds }: ImportBatch, isStopped: boolean): string {
  if (isStopped) {
    return 'Import stopped';
  }
  if (fileCount > 1) {
    return 'Import finished';
  }
  return addedIds.length === 0 ? 'File not added' : 'File added';
}

export function BatchSummaryDialog({ batch }: { batch: ImportBatch }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { caseId, fileCount, addedIds, skippedIds, failures, warnings } = batch;
  const refusals = failures.filter(failure => failure.errorCode !== 'aborted');
  const stoppedCount = failures.length - refusals.length;
  const closeSummary = (): Promise<void> => dispatch(closeBatch(batch));

  function editAddedItems(): void {
    closeSummary();
    if (addedIds.length === 1) {
      navigation.navigate('EvidenceForm', { evidenceId: addedIds[0], isNew: true });
    } else {
      navigation.navigate('AnnotateEvidence', { caseId, evidenceIds: addedIds });
    }
  }

  return (
    <Dialog
      title={getSummaryTitle(batch, stoppedCount > 0)}
      onClose={closeSummary}
      actions={
        <>
          <Button label="Done" onPress={closeSummary} />
          {failures.some(canRetryImport) && (
            <Button
              label={stoppedCount > 0 ? 'Continue import' : 'Try again'}
              variant="secondary"
              onPress={() => dispatch(retryBatch(batch))}
            />
          )}
          {addedIds.length > 0 && (
            <Button label="Add source and tags" variant="secondary" onPress={editAddedItems} />
          )}
        </>
      }
    >
      {fileCount > 1 && (
        <>
          <CountRow
            icon="check-circle-outline"
            color="success"
            count={addedIds.length}
            outcome="added"
          />
          <CountRow
            icon="content-copy"
            count={skippedIds.length}
            noun="duplicate"
            outcome="skipped"
          />
          <CountRow icon="pause-circle-outline" count={stoppedCount} outcome="not reached" />
          <CountRow
            icon="alert-circle-outline"
            color="danger"
            count={refusals.length}
            outcome="not added"
          />
        </>
      )}
      <FileProblemList problems={refusals} />
      {fileCount > 1 && (
        <CountRow
          icon="information-outline"
          color="warning"
          count={warnings.length}
          outcome="added with a warning"
        />
      )}
      <FileProblemList problems={warnings} />
    </Dialog>
  );
}

interface CountRowProps {
  icon: IconName;
  color?: ColorName;
  count: number;
  noun?: string;
  outcome: string;
}

function CountRow({ icon, color, count, noun = 'file', outcome }: CountRowProps): ReactNode {
  return (
    count > 0 && (
      <Row>
        <Icon name={icon} color={color} />
        <AppText
          variant="bodyMedium"
          style={styles.countLabel}
        >{`${formatCount(count, noun)} ${outcome}`}</AppText>
      </Row>
    )
  );
}

const styles = StyleSheet.create({
  countLabel: { flex: 1 },
});
