import { DateFormatter } from '../../utils/dateFormatter';
import { ExhibitFailures, FrontSectionName, Pagination, ReportContent } from '../types';
import { renderCover } from './cover';
import { renderEvidenceIndex } from './evidenceIndex';
import { renderLog } from './log';
import { Markup } from './markup';
import { renderRecordingsIndex } from './recordingsIndex';
import { renderTimeline } from './timeline';

export interface FrontSection {
  name: FrontSectionName;
  /** One for each print call. */
  bodies: Markup[];
}

/** Renders everything that precedes the exhibits. A section without rows has no bodies. */
export function renderFrontSections(
  content: ReportContent,
  failures: ExhibitFailures,
  pagination: Pagination,
  formatter: DateFormatter,
): FrontSection[] {
  const { evidence } = content;
  return [
    { name: 'cover', bodies: [renderCover(content, pagination, formatter)] },
    { name: 'timeline', bodies: renderTimeline(content, pagination, formatter) },
    { name: 'evidence', bodies: renderEvidenceIndex(evidence, failures, pagination, formatter) },
    { name: 'recordings', bodies: renderRecordingsIndex(content, formatter) },
    { name: 'log', bodies: renderLog(content, formatter) },
  ];
}
