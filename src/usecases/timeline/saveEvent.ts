import { v4 as createUuid } from 'uuid';
import { getEvent, insertEvent, updateEvent } from '../../repositories/eventRepository';
import { AppDependencies } from '../../types/dependencies';
import { EventFields, TimelineEvent } from '../../types/event';
import { getPeriodStart } from '../../utils/dates';
import { commitCaseChange } from '../cases/commitCaseChange';

interface SaveEventInput {
  caseId: string;
  /** Absent for a new event. */
  eventId?: string;
  fields: EventFields;
}

export function saveEvent(
  dependencies: AppDependencies,
  { caseId, eventId, fields }: SaveEventInput,
): Promise<TimelineEvent> {
  const id = eventId ?? createUuid();
  const now = dependencies.clock.now();
  const changes = {
    ...fields,
    date: getPeriodStart(fields.date, fields.datePrecision),
    time: fields.datePrecision === 'day' ? fields.time : null,
    updatedAt: now,
  };

  return commitCaseChange(dependencies, caseId, async transaction => {
    if (eventId === undefined) {
      await insertEvent(transaction, { ...changes, id, caseId, createdAt: now });
    } else {
      await updateEvent(transaction, id, changes);
    }
    return getEvent(transaction, id);
  });
}
