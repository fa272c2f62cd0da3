import { BACKUP_ERROR_MESSAGES } from './backup';
import { CHAT_ERROR_MESSAGES } from './chat';
import { COMMON_ERROR_MESSAGES } from './common';
import { EVIDENCE_ERROR_MESSAGES } from './evidence';
import { LOCK_ERROR_MESSAGES } from './lock';
import { RECORDING_ERROR_MESSAGES } from './recording';
import { REPORT_ERROR_MESSAGES } from './report';

/** What the user reads for each AppError code. */
export const ERROR_MESSAGES = {
  ...COMMON_ERROR_MESSAGES,
  ...BACKUP_ERROR_MESSAGES,
  ...CHAT_ERROR_MESSAGES,
  ...EVIDENCE_ERROR_MESSAGES,
  ...LOCK_ERROR_MESSAGES,
  ...RECORDING_ERROR_MESSAGES,
  ...REPORT_ERROR_MESSAGES,
} as const;

export type ErrorCode = keyof typeof ERROR_MESSAGES;
