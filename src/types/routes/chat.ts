export type ChatRouteParams = {
  /** `messageIndex` is the message to show first. */
  Chat: { evidenceId: string; messageIndex?: number };
  ChatAttachment: { evidenceId: string; messageIndex: number };
};
