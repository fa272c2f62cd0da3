import { z } from 'zod';
import { formatInteger } from './format';

export const MAX_TITLE_LENGTH = 200;
export const MAX_LONG_TEXT_LENGTH = 50_000;

function buildTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      // Counts code points, so that an emoji is not two characters.
      text => text.length <= maxLength || Array.from(text).length <= maxLength,
      `Use ${formatInteger(maxLength)} characters or fewer`,
    );
}

/** A trimmed text field that shows `emptyMessage` when it is blank. */
export function buildRequiredTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return buildTextSchema(maxLength).min(1, emptyMessage);
}

/** A trimmed text field whose blank value is saved as null. */
export function buildOptionalTextSchema(maxLength: number): z.ZodType<string | null, string> {
  return buildTextSchema(maxLength).transform(text => (text === '' ? null : text));
}
