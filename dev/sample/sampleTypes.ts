import { CaseFields } from '../../src/types/case';
import { LocalDate, LocalTime } from '../../src/types/dates';
import { EventFields } from '../../src/types/event';
import { LogEntry } from '../../src/types/logEntry';

export interface SampleEvidence {
  title: string;
  originalDate: LocalDate;
  sourceNote: string;
  tags: string[];
  source: { pastedText: string } | { fileName: string; createFile(): Blob | Promise<Blob> };
}

export interface SampleRecording {
  title: string;
  date: LocalDate;
  time: LocalTime;
  durationSeconds: number;
  notes: string | null;
}

export type SampleLogEntry = Pick<LogEntry, 'date' | 'mood' | 'body'>;

/** An event is linked to the evidence, recordings and log entries of its date. */
export interface SampleEvent
  extends
    Pick<EventFields, 'title' | 'date' | 'category'>,
    Partial<Pick<EventFields, 'datePrecision' | 'time' | 'description' | 'isKey'>> {
  /** Links one more evidence item, which has another date. */
  evidenceTitle?: string;
  /** Cites the chat messages of the event's date. */
  citesChat?: boolean;
}

export interface SampleCase {
  fields: CaseFields;
  events: SampleEvent[];
  evidence: SampleEvidence[];
  recordings: SampleRecording[];
  logEntries: SampleLogEntry[];
}
