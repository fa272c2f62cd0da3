export const LOCK_ERROR_MESSAGES = {} as const;
