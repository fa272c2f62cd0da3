import { z } from 'zod';
import { timestampSchema } from './dates';

/** Everything except the PIN and its attempt counter, which live in the SecretStore. */
export const settingsSchema = z.object({
  disclaimerAcceptedAt: timestampSchema.nullable().default(null),
  /** `enabled` requires an unlock even when the PIN verifier cannot be read. */
  lockStatus: z.enum(['notSetUp', 'skipped', 'enabled']).default('notSetUp'),
  biometricEnabled: z.boolean().default(false),
  autoLockSeconds: z.literal([0, 60, 300]).default(60),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  timelineSortOrder: z.enum(['oldestFirst', 'newestFirst']).default('oldestFirst'),
  evidenceLayout: z.enum(['grid', 'list']).default('grid'),
  lastBackupAt: timestampSchema.nullable().default(null),
  backupReminderDismissedAt: timestampSchema.nullable().default(null),
});
export type Settings = z.infer<typeof settingsSchema>;
