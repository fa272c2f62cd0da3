export const REPORT_ERROR_MESSAGES = {} as const;
