import { markup, Markup } from './markup';

const HASH_PREFIX_LENGTH = 12;

export function renderHashPrefix(sha256: string): Markup {
  return markup`<span class="hash">${sha256.slice(0, HASH_PREFIX_LENGTH)}</span>`;
}
