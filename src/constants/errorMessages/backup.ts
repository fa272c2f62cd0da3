export const BACKUP_ERROR_MESSAGES = {} as const;
