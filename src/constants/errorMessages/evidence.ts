export const EVIDENCE_ERROR_MESSAGES = {} as const;
