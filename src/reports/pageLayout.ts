import { PageLayout } from '../types/services/printer';

/** In PDF coordinates: points, with `x` and `y` at the lower left corner. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

// The regions whose paper size is US Letter in Unicode CLDR.
const LETTER_COUNTRY_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');
const LETTER_SIZE = { width: 612, height: 792 };
const A4_SIZE = { width: 595, height: 842 };
/** The footer is drawn inside the bottom margin. */
const MARGINS = { top: 54, right: 54, bottom: 66, left: 54 };

export const EXHIBIT_HEADER_HEIGHT = 48;
const EXHIBIT_HEADER_GAP = 18;

export function getPageLayout(countryCode: string): PageLayout {
  const size = LETTER_COUNTRY_CODES.includes(countryCode) ? LETTER_SIZE : A4_SIZE;
  return { ...size, margins: MARGINS };
}

/** Extends the top margin over the exhibit header. */
export function getExhibitLayout(layout: PageLayout): PageLayout {
  const top = layout.margins.top + EXHIBIT_HEADER_HEIGHT + EXHIBIT_HEADER_GAP;
  return { ...layout, margins: { ...layout.margins, top } };
}

/** Returns the area between the exhibit header and the footer. */
export function getExhibitBox(layout: PageLayout): Box {
  const { top, right, bottom, left } = getExhibitLayout(layout).margins;
  return {
    x: left,
    y: bottom,
    width: layout.width - left - right,
    height: layout.height - top - bottom,
  };
}
