import { HtmlPrinter } from '../../types/services/printer';
import { Markup } from './markup';
import { REPORT_CSS } from './styles';

// The phones' printers run scripts, so the policy is a second guard after escaping.
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; font-src data:; base-uri 'none'; form-action 'none'";

const FONT_FACES = [
  { fontName: 'Inter-Regular', family: 'Inter', weight: 400 },
  { fontName: 'Inter-SemiBold', family: 'Inter', weight: 600 },
  { fontName: 'SourceSerif4-SemiBold', family: 'SourceSerif4', weight: 600 },
  { fontName: 'JetBrainsMono-Regular', family: 'JetBrainsMono', weight: 400 },
] as const;

/** The fonts are inlined, because the iOS printer cannot load a file URL. */
export async function loadFontCss(htmlPrinter: HtmlPrinter): Promise<string> {
  const rules = await Promise.all(
    FONT_FACES.map(async ({ fontName, family, weight }) => {
      const url = `data:font/ttf;base64,${await htmlPrinter.readFontBase64(fontName)}`;
      return `@font-face { font-family: ${family}; font-weight: ${weight}; src: url(${url}); }`;
    }),
  );
  return rules.join('\n');
}

export function renderDocument(body: Markup, fontCss: string): string {
  return `<!DOCTYPE html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<style>${fontCss}${REPORT_CSS}</style></head><body>${body.html}</body></html>`;
}
