import { z } from 'zod';
import { Case } from '../../types/case';
import { localDateSchema } from '../../types/dates';
import {
  buildOptionalTextSchema,
  buildRequiredTextSchema,
  MAX_LONG_TEXT_LENGTH,
} from '../../utils/textSchemas';

const MAX_LABEL_LENGTH = 80;
const MAX_JURISDICTION_NOTE_LENGTH = 500;

export const caseFormSchema = z
  .object({
    title: buildRequiredTextSchema(MAX_LABEL_LENGTH, 'Give the case a title'),
    otherPartyLabel: buildOptionalTextSchema(MAX_LABEL_LENGTH),
    jurisdictionNote: buildOptionalTextSchema(MAX_JURISDICTION_NOTE_LENGTH),
    marriageDate: localDateSchema.nullable(),
    separationDate: localDateSchema.nullable(),
    lawyerQuestions: buildOptionalTextSchema(MAX_LONG_TEXT_LENGTH),
    notes: buildOptionalTextSchema(MAX_LONG_TEXT_LENGTH),
  })
  .refine(
    ({ marriageDate, separationDate }) =>
      !marriageDate || !separationDate || marriageDate <= separationDate,
    {
      path: ['separationDate'],
      message: 'This is before the marriage date',
    },
  );

export function toCaseFormValues(record: Case | undefined): z.input<typeof caseFormSchema> {
  return {
    title: record?.title ?? '',
    otherPartyLabel: record?.otherPartyLabel ?? '',
    jurisdictionNote: record?.jurisdictionNote ?? '',
    marriageDate: record?.marriageDate ?? null,
    separationDate: record?.separationDate ?? null,
    lawyerQuestions: record?.lawyerQuestions ?? '',
    notes: record?.notes ?? '',
  };
}
