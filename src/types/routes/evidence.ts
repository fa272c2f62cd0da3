import { EvidenceQuery, EvidenceSelection } from '../evidence';
import { ImportTarget } from '../evidenceImport';

export type EvidenceRouteParams = {
  EvidenceViewer: {
    evidenceId: string;
    /** The passage of a text item to show first. */
    passageIndex?: number;
    /** The list through which the viewer steps. */
    query?: EvidenceQuery;
  };
  /** `isNew` is set right after the item's import. */
  EvidenceForm: { evidenceId: string; isNew?: boolean };
  AnnotateEvidence: EvidenceSelection;
  PasteText: ImportTarget;
};
