export type EvidenceRouteParams = {
  /** `passageIndex` is the passage of a text item to show first. */
  EvidenceViewer: { evidenceId: string; passageIndex?: number };
};
