import { z } from 'zod';
import {
  MAX_PASTED_TEXT_LENGTH,
  MAX_SOURCE_NOTE_LENGTH,
  MAX_TAG_LENGTH,
} from '../../../constants/evidenceLimits';
import { localDateSchema } from '../../../types/dates';
import { EvidenceItem } from '../../../types/evidence';
import { formatInteger } from '../../../utils/format';
import { normalizeTags } from '../../../utils/tags';
import {
  buildOptionalTextSchema,
  buildRequiredTextSchema,
  MAX_TITLE_LENGTH,
} from '../../../utils/textSchemas';

/** `text` is typed but not yet confirmed. Saving confirms it, so that it is not lost. */
const tagsSchema = z
  .object({ confirmedTags: z.array(z.string()), text: z.string() })
  .transform(({ confirmedTags, text }) => normalizeTags([...confirmedTags, text], []))
  .refine(
    tags => tags.every(tag => Array.from(tag).length <= MAX_TAG_LENGTH),
    `Use ${MAX_TAG_LENGTH} characters or fewer for each tag`,
  );
export type TagsValue = z.input<typeof tagsSchema>;

export const annotationFormSchema = z.object({
  sourceNote: buildOptionalTextSchema(MAX_SOURCE_NOTE_LENGTH),
  tags: tagsSchema,
});

export const evidenceFormSchema = annotationFormSchema.extend({
  title: buildRequiredTextSchema(MAX_TITLE_LENGTH, 'Give this item a title'),
  originalDate: localDateSchema.nullable(),
});

export const pastedTextFormSchema = evidenceFormSchema.extend({
  // Not trimmed: the hash covers the text exactly as it was pasted.
  text: z
    .string()
    .regex(/\S/, 'Paste or type the text')
    .max(
      MAX_PASTED_TEXT_LENGTH,
      `Use ${formatInteger(MAX_PASTED_TEXT_LENGTH)} characters or fewer, or add the text as a file`,
    ),
  title: buildOptionalTextSchema(MAX_TITLE_LENGTH),
});

export const EMPTY_ANNOTATION: z.input<typeof annotationFormSchema> = {
  sourceNote: '',
  tags: { confirmedTags: [], text: '' },
};

export function toEvidenceFormValues(item: EvidenceItem): z.input<typeof evidenceFormSchema> {
  return {
    title: item.title,
    originalDate: item.originalDate,
    sourceNote: item.sourceNote ?? '',
    tags: { confirmedTags: item.tags, text: '' },
  };
}
