export const RECORDING_ERROR_MESSAGES = {} as const;
