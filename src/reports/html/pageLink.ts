import { markup, Markup, MarkupValue } from './markup';

/** Assembly turns each link with this prefix into a jump inside the PDF. */
export const PAGE_LINK_PREFIX = 'report-page:';

/** The label never wraps, so the number of digits cannot change the page count. */
export function renderPageLink(pageNumber: number, label: MarkupValue): Markup {
  return markup`<a class="single-line" href="${PAGE_LINK_PREFIX}${pageNumber}">${label}</a>`;
}

export function renderReference(label: string | number): Markup {
  return markup`<span class="reference">${label}</span>`;
}
