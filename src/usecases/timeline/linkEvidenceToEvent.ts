import { getEvent } from '../../repositories/eventRepository';
import { AppDependencies } from '../../types/dependencies';
import { TimelineEvent } from '../../types/event';
import { getEventFields } from '../../utils/eventFields';
import { saveEvent } from './saveEvent';

export async function linkEvidenceToEvent(
  dependencies: AppDependencies,
  { eventId, evidenceIds }: { eventId: string; evidenceIds: string[] },
): Promise<TimelineEvent> {
  const event = await getEvent(dependencies.database, eventId);
  return saveEvent(dependencies, {
    caseId: event.caseId,
    eventId,
    fields: { ...getEventFields(event), evidenceIds: [...event.evidenceIds, ...evidenceIds] },
  });
}
