import { logEntrySchema } from '../../types/logEntry';
import { buildRequiredTextSchema, MAX_LONG_TEXT_LENGTH } from '../../utils/textSchemas';

export const NEW_LOG_ENTRY_FORM_NAME = 'newLogEntry';

export const logEntryFormSchema = logEntrySchema.pick({ date: true, mood: true }).extend({
  body: buildRequiredTextSchema(MAX_LONG_TEXT_LENGTH, 'Write something before you save'),
});
