export const REPORT_ERROR_MESSAGES = {
  emptyReport: 'Nothing in this range',
} as const;
