import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { FontName, FONTS } from '../../src/theme/typography';

export function getFontUrl(fontName: FontName): string {
  return new URL(`../../assets/fonts/${fontName}.ttf`, import.meta.url).href;
}

async function loadFont(family: string, url: string): Promise<void> {
  document.fonts.add(await new FontFace(family, `url("${url}")`).load());
}

/** Registers the fonts that the native projects bundle, under the same names. */
export async function loadFonts(): Promise<void> {
  await Promise.all([
    loadFont('MaterialDesignIcons', iconFontUrl),
    ...Object.values(FONTS).map(fontName => loadFont(fontName, getFontUrl(fontName))),
  ]);
}
