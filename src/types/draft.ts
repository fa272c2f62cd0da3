export interface DraftKey {
  /** The record being edited, or the case of a new record. Its deletion removes the draft. */
  ownerId: string;
  formName: string;
}

export type DraftValues = Record<string, unknown>;
