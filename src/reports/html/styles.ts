import { EXHIBIT_HEADER_HEIGHT } from '../pageLayout';

const INK = '#16202F';
const MUTED = '#5A687C';
const ACCENT = '#2350B5';
const RULE = '#DFE5ED';
const WARNING = '#855000';
const SERIF = 'SourceSerif4, serif';

// Ligatures and contextual alternates are off because their glyphs break searching for "E-41".
const TEXT_CSS = `
* { box-sizing: border-box; margin: 0; }
body { font: 9pt/1.55 Inter, sans-serif; color: ${INK}; overflow-wrap: break-word;
  font-variant-ligatures: none; }
h1, h2, h3 { font-family: ${SERIF}; font-weight: 600; line-height: 1.2; page-break-after: avoid; }
h2 { font-size: 19pt; margin-bottom: 10pt; }
h3 { font-size: 14pt; margin: 28pt 0 5pt; }
a { color: inherit; text-decoration: none; }
.user-text { white-space: pre-wrap; unicode-bidi: plaintext; }
.strong, .reference { font-weight: 600; }
.reference { color: ${ACCENT}; }
.muted { color: ${MUTED}; }
.warning { color: ${WARNING}; }
.hash { font: 7.5pt JetBrainsMono, monospace; }
.single-line { white-space: nowrap; }
.notice { margin: 10pt 0; padding: 6pt 10pt; border-left: 2pt solid ${ACCENT}; background: #F5F7FA;
  page-break-inside: avoid; }
.notice:first-child { margin-top: 0; }`;

const TABLE_CSS = `
table { width: 100%; table-layout: fixed; border-spacing: 0; }
th, td { padding: 8pt 8pt 8pt 0; text-align: left; vertical-align: top; }
th:last-child, td:last-child { padding-right: 0; }
th { padding-top: 4pt; padding-bottom: 4pt; border-bottom: 0.75pt solid ${INK}; color: ${MUTED};
  font-size: 8pt; font-weight: 600; }
td { border-bottom: 0.75pt solid ${RULE}; }
.citation-grid { margin-top: 4pt; }
.citation-grid div { display: inline-block; width: 33.3%; vertical-align: top; }
tr.short { page-break-inside: avoid; }
.gap td { padding: 4pt 0; background: #F5F7FA; color: ${MUTED}; font-size: 8pt; text-align: center; }`;

const COVER_CSS = `
.cover { padding-top: 38pt; }
.cover .subtitle { font-size: 10pt; }
.cover h1 { padding: 8pt 0 18pt; border-bottom: 1.5pt solid ${INK}; font-size: 34pt; }
.facts { padding-top: 10pt; }
.fact { display: inline-block; width: 33.3%; padding: 11pt 10pt 0 0; vertical-align: top; }
.fact.long { width: 100%; }
.fact .strong { font-size: 10.5pt; line-height: 1.4; text-align: left; }
.cover.compact { padding-top: 0; }
.compact h1 { padding: 4pt 0 10pt; font-size: 28pt; }
.compact h3 { margin: 16pt 0 2pt; }
.compact .facts { padding-top: 2pt; }
.compact .fact { padding-top: 7pt; }
.compact td { padding-top: 3pt; padding-bottom: 3pt; }`;

// A header has a fixed height, because pdf-lib draws the exhibit at a fixed position below it.
const EXHIBIT_HEADER_CSS = `
header { display: flex; align-items: center; height: ${EXHIBIT_HEADER_HEIGHT}pt; padding-bottom: 9pt;
  border-bottom: 0.75pt solid ${INK}; overflow: hidden; }
header + header { page-break-before: always; }
header .label { padding: 7pt 10pt; border: 0.75pt solid ${INK}; font-size: 14pt; }
header .summary { flex: 1; min-width: 0; margin: 0 12pt; }
header .title { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2;
  overflow: hidden; font: 600 14pt/1.25 ${SERIF}; }
header .title.long { font-size: 9.5pt; }
header .details { display: flex; white-space: pre; }
header .source { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }`;

export const REPORT_CSS = TEXT_CSS + TABLE_CSS + COVER_CSS + EXHIBIT_HEADER_CSS;
