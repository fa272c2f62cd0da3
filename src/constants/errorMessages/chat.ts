export const CHAT_ERROR_MESSAGES = {} as const;
