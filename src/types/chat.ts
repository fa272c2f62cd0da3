export const CHAT_STATUSES = ['pending', 'ambiguousDateOrder', 'overLimit', 'parsed'] as const;
export type ChatStatus = (typeof CHAT_STATUSES)[number];
