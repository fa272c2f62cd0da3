import { z } from 'zod';
import { localDateSchema, timestampSchema } from './dates';

export const recordingSchema = z.object({
  id: z.string(),
  caseId: z.string(),
  /** Unique within the case, permanent and never reused. Shown as `R-1`. */
  number: z.number(),
  title: z.string(),
  /** Relative to the data directory. */
  fileUri: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
  sha256: z.string(),
  durationMs: z.number(),
  recordedAt: timestampSchema,
  /** The local date at `recordedAt`. It stays the same when the phone changes time zone. */
  recordedDate: localDateSchema,
  isInterrupted: z.boolean(),
  notes: z.string().nullable(),
});
export type Recording = z.infer<typeof recordingSchema>;
export type RecordingFields = Pick<Recording, 'title' | 'notes'>;

/** A recording that is not saved yet. `durationMs` is the value at its last checkpoint. */
export const pendingRecordingSchema = recordingSchema.omit({
  number: true,
  title: true,
  sizeBytes: true,
  sha256: true,
  notes: true,
});
export type PendingRecording = z.infer<typeof pendingRecordingSchema>;

export type Interruption = 'background' | 'aborted' | 'microphoneLost' | 'lowStorage';
export type StopReason = 'user' | 'maxDuration' | Interruption;
