import { z } from 'zod';
import { EventFields, eventFieldsSchema, eventLinksSchema } from '../../types/event';
import {
  buildOptionalTextSchema,
  buildRequiredTextSchema,
  MAX_LONG_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../utils/textSchemas';

/** The prefix of every draft name of a new event. */
export const NEW_EVENT_FORM_NAME = 'newEvent';

export const eventFormSchema = eventFieldsSchema
  .pick({ date: true, datePrecision: true, time: true, category: true, isKey: true })
  .extend({
    title: buildRequiredTextSchema(MAX_TITLE_LENGTH, 'Give the event a title'),
    description: buildOptionalTextSchema(MAX_LONG_TEXT_LENGTH),
    links: eventLinksSchema,
  })
  .transform(({ links, ...fields }): EventFields => ({ ...fields, ...links }));

export type EventFormValues = z.input<typeof eventFormSchema>;

export function toEventFormValues(fields: EventFields): EventFormValues {
  const { description, evidenceIds, recordingIds, logIds, messageLinks, ...otherFields } = fields;
  return {
    ...otherFields,
    description: description ?? '',
    links: { evidenceIds, recordingIds, logIds, messageLinks },
  };
}
