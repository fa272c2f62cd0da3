import { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useOutcomeToast } from '../../../hooks/useOutcomeToast';
import { useVerifyEvidenceFileMutation } from '../../../store/evidenceApi';
import { spacing } from '../../../theme/metrics';
import { EvidenceItem, FileIntegrity } from '../../../types/evidence';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FileFingerprint } from '../../ui/FileFingerprint';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';

const INTEGRITY_DISPLAY = {
  unchanged: {
    icon: 'shield-check-outline',
    color: 'success',
    title: 'Unchanged since you added it',
    advice: null,
  },
  changed: {
    icon: 'shield-alert-outline',
    color: 'danger',
    title: 'Changed since you added it',
    advice:
      'The file no longer matches its fingerprint. Add the original again, or restore a backup.',
  },
  missing: {
    icon: 'shield-alert-outline',
    color: 'danger',
    title: 'The file is missing',
    advice: 'It is no longer on this phone. Add the original again, or restore a backup.',
  },
} as const;

export function IntegrityCard({
  item,
  isFileMissing,
}: {
  item: EvidenceItem;
  isFileMissing: boolean;
}): ReactNode {
  const { formatTimestamp } = useDateFormatter();
  const showOutcome = useOutcomeToast();
  const [verifyFile, verification] = useVerifyEvidenceFileMutation();
  const integrity = isFileMissing ? 'missing' : verification.data;
  const { sha256, fileName, importedAt } = item;

  return (
    <Card style={styles.card}>
      {integrity && <IntegrityResult integrity={integrity} />}
      <AppText variant="small" color="textSecondary" selectable>
        {`Added ${formatTimestamp(importedAt)}${fileName === null ? '' : ` as ${fileName}`}`}
      </AppText>
      <FileFingerprint sha256={sha256} />
      {integrity === undefined && (
        <Button
          label="Check for changes"
          icon="shield-search"
          variant="secondary"
          isBusy={verification.isLoading}
          onPress={() => showOutcome(verifyFile(item).unwrap())}
        />
      )}
    </Card>
  );
}

function IntegrityResult({ integrity }: { integrity: FileIntegrity }): ReactNode {
  const { icon, color, title, advice } = INTEGRITY_DISPLAY[integrity];
  useAnnouncement(title);
  return (
    <>
      <Row>
        <Icon name={icon} color={color} />
        <AppText variant="bodyStrong" color={color} style={styles.title}>
          {title}
        </AppText>
      </Row>
      {advice !== null && (
        <AppText variant="small" color={color}>
          {advice}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  title: { flex: 1 },
});
