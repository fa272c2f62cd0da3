import { Case } from '../types/case';
import { LocalDate } from '../types/dates';
import { TimelineEvent } from '../types/event';
import { EvidenceItem } from '../types/evidence';
import { LogEntry } from '../types/logEntry';
import { Recording } from '../types/recording';
import { ExhibitFailure, ReportOptions, ReportSection } from '../types/report';

export interface NumberedEvent extends TimelineEvent {
  /** The row number in this report's timeline, starting at 1. */
  number: number;
}

/** Everything that a report may print. The array of an excluded section is empty. */
export interface ReportContent {
  caseFacts: Omit<Case, 'notes'>;
  options: ReportOptions;
  generatedDate: LocalDate;
  events: NumberedEvent[];
  evidence: EvidenceItem[];
  recordings: Omit<Recording, 'notes'>[];
  logEntries: Omit<LogEntry, 'mood'>[];
}

/** A file that becomes consecutive pages of one volume. */
export interface Part {
  kind: 'printedHtml' | 'image' | 'importedPdf';
  path: string;
  pageCount: number;
  /** The approximate number of bytes that the part adds to a volume. */
  sizeBytes: number;
}

export interface Exhibit {
  item: EvidenceItem;
  citingEvents: NumberedEvent[];
  parts: Part[];
}

/** A printed page that holds only an exhibit's header. */
export interface HeaderPage {
  path: string;
  pageIndex: number;
  sizeBytes: number;
}

export interface LabeledExhibit extends Exhibit {
  headerPage: HeaderPage;
}

export interface VolumePart extends Part {
  /** Null for a part that continues a section or an exhibit. */
  bookmarkTitle: string | null;
  exhibit: { evidenceId: string; headerPage: HeaderPage } | null;
}

export interface VolumePlan {
  number: number;
  firstPageNumber: number;
  parts: VolumePart[];
}

/** Inclusive page numbers. */
export interface PageSpan {
  first: number;
  last: number;
}

export type FrontSectionName = 'cover' | ReportSection;

export interface PrintedSection {
  name: FrontSectionName;
  parts: Part[];
}

export interface Pagination {
  sectionPages: Map<FrontSectionName, PageSpan>;
  /** Keyed by evidence id, in page order. */
  exhibitPages: Map<string, PageSpan>;
}

/** Keyed by evidence id. */
export type ExhibitFailures = Map<string, ExhibitFailure>;
