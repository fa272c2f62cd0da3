import { EVIDENCE_KIND_DISPLAY } from '../../constants/evidenceKinds';
import { CaseItem } from '../../types/caseItem';
import { DateFormatter } from '../../utils/dateFormatter';
import {
  formatDuration,
  formatEvidenceNumber,
  formatRecordingNumber,
  joinDetails,
} from '../../utils/format';
import { IconName } from '../ui/Icon';

interface CaseItemDisplay {
  icon: IconName;
  /** The item's short name, for example `E-41`. */
  reference: string;
  title: string;
  subtitle: string;
}

export function getCaseItemDisplay(item: CaseItem, { formatDate }: DateFormatter): CaseItemDisplay {
  switch (item.type) {
    case 'evidence': {
      const reference = formatEvidenceNumber(item.number);
      return {
        icon: item.chatStatus === null ? EVIDENCE_KIND_DISPLAY[item.kind].icon : 'forum-outline',
        reference,
        title: item.title,
        subtitle: joinDetails(reference, item.date ? formatDate(item.date) : 'No date'),
      };
    }
    case 'recording': {
      const reference = joinDetails(
        formatRecordingNumber(item.number),
        formatDuration(item.durationMs),
      );
      return {
        icon: 'microphone-outline',
        reference,
        title: item.title,
        subtitle: joinDetails(reference, formatDate(item.date)),
      };
    }
    case 'log':
      return {
        icon: 'notebook-outline',
        reference: 'Log',
        title: formatDate(item.date, 'full'),
        subtitle: item.preview,
      };
  }
}
