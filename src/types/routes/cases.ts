import { CaseSection } from '../case';
import { EventFields } from '../event';

export type CaseRouteParams = {
  Tabs: undefined;
  CaseForm: { caseId?: string };
  CaseHome: { caseId: string; section?: CaseSection; preloadedCaseIds?: string[] };
  Search: { caseId: string };
  /** `draftName` resumes the stored draft with that form name. */
  NewEvent: { caseId: string; prefill?: Partial<EventFields>; draftName?: string };
  EditEvent: { eventId: string };
  EventDetail: { eventId: string };
};
