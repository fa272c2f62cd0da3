import { EventFields, eventFieldsSchema, TimelineEvent } from '../types/event';

/** Completes `fields` with the values of a new event. */
export function buildEventFields(
  fields: Partial<EventFields> & Pick<EventFields, 'date'>,
): EventFields {
  return {
    title: '',
    datePrecision: 'day',
    time: null,
    category: 'other',
    description: null,
    isKey: false,
    evidenceIds: [],
    recordingIds: [],
    logIds: [],
    messageLinks: [],
    ...fields,
  };
}

/** Drops the event's ids and timestamps. */
export function getEventFields(event: TimelineEvent): EventFields {
  return eventFieldsSchema.parse(event);
}
