import { ERROR_MESSAGES, ErrorCode } from '../constants/errorMessages';

/** An expected failure. `message` is for programmers; `code` selects the text for the user. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

function isErrorCode(code: unknown): code is ErrorCode {
  return typeof code === 'string' && code in ERROR_MESSAGES;
}

/** Accepts an AppError or its serialized form in the store. Anything else is `unexpected`. */
export function getErrorCode(error: unknown): ErrorCode {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : null;
  return isErrorCode(code) ? code : 'unexpected';
}

export function getUserMessage(error: unknown): string {
  return ERROR_MESSAGES[getErrorCode(error)];
}
