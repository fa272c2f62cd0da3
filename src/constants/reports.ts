import { ExhibitFailure, ReportOptions, ReportSection } from '../types/report';

export const SECTION_TITLES: Record<ReportSection, string> = {
  timeline: 'Timeline',
  evidence: 'Evidence index',
  recordings: 'Recordings index',
  log: 'Personal log',
};
export const EXHIBITS_TITLE = 'Exhibits';

/** Each label follows "Not attached:". */
export const EXHIBIT_FAILURE_LABELS: Record<ExhibitFailure, string> = {
  passwordProtected: 'protected by a password',
  damaged: 'the file is damaged or missing',
  tooLarge: 'the file is over 20 MB',
  undecodable: 'the image could not be read',
  unprintable: 'the text could not be printed',
};

/** The log is private, so it is left out until the user chooses it. */
export const DEFAULT_REPORT_OPTIONS: ReportOptions = {
  rangeStart: null,
  rangeEnd: null,
  sections: ['timeline', 'evidence', 'recordings'],
  categories: [],
  embedImages: true,
  attachDocuments: true,
  evidenceScope: 'all',
  chosenEvidenceIds: [],
};
