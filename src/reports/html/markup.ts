import { encode } from 'html-entities';

/** HTML in which all text is already escaped. */
export interface Markup {
  readonly html: string;
}

export type MarkupValue = Markup | string | number | null | undefined | false | MarkupValue[];

function toHtml(value: MarkupValue): string {
  if (Array.isArray(value)) {
    return value.map(toHtml).join('');
  }
  if (typeof value === 'string' || typeof value === 'number') {
    return encode(String(value));
  }
  return value ? value.html : '';
}

/** A template tag that escapes every interpolated string. Null and false print nothing. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { html: literals.map((literal, index) => literal + toHtml(values[index])).join('') };
}

/** Keeps the user's line breaks, and takes each paragraph's direction from its own script. */
export function renderUserText(text: string | null, className = ''): MarkupValue {
  return text && markup`<div class="user-text ${className}">${text}</div>`;
}
