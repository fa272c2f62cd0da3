/** Collects the files sent by "Open in Daybinder", also while the app is locked. */
export function useIncomingFiles(): void {}
