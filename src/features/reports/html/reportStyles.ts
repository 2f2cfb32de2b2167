import { markup } from './markup';

// Black and grays only, for fax and office printers. Lines and SVG carry every shape because
// print engines drop CSS backgrounds. The fonts are those that iOS and Android ship.
// WebKit ignores `break-after: avoid`, so an unbreakable spacer keeps a heading with its content.
// The cover has a minimum height, not a page break, which would follow its overflow with a gap.
export const REPORT_STYLES = markup`<style>
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-text-size-adjust: none; }
  body {
    color: black;
    font: 10pt/1.4 Charter, 'Noto Serif', 'Times New Roman', serif;
    overflow-wrap: anywhere;
    orphans: 3;
    widows: 3;
  }
  th, .label, .running-header, svg {
    font-family: 'Helvetica Neue', Roboto, Arial, sans-serif;
  }
  th, .label {
    color: #484848;
    font-size: 7pt;
    font-weight: 700;
    letter-spacing: 0.03em;
    text-align: left;
    text-transform: uppercase;
  }

  h1 { border-bottom: 1.5pt solid black; font-size: 22pt; line-height: 1.2; padding-bottom: 8pt; }
  h2, h3 { break-after: avoid; break-inside: avoid; line-height: 1.3; }
  h2 { font-size: 13pt; margin-top: 22pt; }
  h3 { font-size: 10.5pt; margin-top: 14pt; }
  h2::after, h3::after { content: ''; display: block; height: 64pt; margin-bottom: -64pt; }
  p { margin-top: 6pt; }
  .note, .detail { color: #484848; font-size: 8.5pt; }
  h2 + .note, h3 + .note { break-after: avoid; margin-top: 2pt; }
  .detail { display: block; }
  .identifier { font: 1em Menlo, 'Roboto Mono', 'Liberation Mono', monospace; }
  .verbatim { unicode-bidi: plaintext; white-space: pre-wrap; }
  .unbroken { break-inside: avoid; }
  blockquote { border-left: 2pt solid black; margin: 8pt 0 12pt; padding: 2pt 24pt 2pt 12pt; }

  table { border-collapse: collapse; margin-top: 6pt; table-layout: fixed; width: 100%; }
  tr { break-inside: avoid; }
  th, td { padding: 4pt 8pt 4pt 0; vertical-align: top; }
  th:last-child, td:last-child { padding-right: 0; }
  td { border-bottom: 0.5pt solid silver; font-size: 9.5pt; }
  thead th { border-bottom: 0.75pt solid black; vertical-align: bottom; }
  .numeric { font-variant-numeric: tabular-nums; text-align: right; }
  .has-remark > td { border-bottom: 0; padding-bottom: 0; }
  .has-remark { break-after: avoid; }
  .remark { break-inside: auto; }
  .remark > td { box-decoration-break: clone; padding-top: 3pt; }
  .total > td { border-bottom: 0; border-top: 0.75pt solid black; font-weight: 700; }

  .facts th {
    border-bottom: 0.5pt solid silver;
    font-size: 8.5pt;
    letter-spacing: 0;
    text-transform: none;
    width: 27%;
  }
  .facts th, .facts td { padding-bottom: 2.5pt; padding-top: 2.5pt; vertical-align: baseline; }
  .cover .facts th, .cover .facts td { padding-bottom: 5pt; padding-top: 5pt; }
  .facts tr:first-child > * { border-top: 0.75pt solid black; }
  .caption { border-bottom: 0.5pt solid black; margin-top: 0; }
  .caption td { border-bottom: 0; font-size: 9.5pt; padding-bottom: 7pt; padding-top: 7pt; }
  .label { display: block; }
  .figures { margin-top: 16pt; }
  .figures td { border: 0.5pt solid black; padding: 7pt 9pt 8pt; }
  .figure { display: block; font-size: 19pt; font-weight: 700; line-height: 1.3; }
  .dated > span { display: inline-block; width: 76pt; }
  .columns { display: flex; gap: 28pt; }
  .columns > * { flex: 1; min-width: 0; }

  svg { display: block; font-size: 7.5pt; overflow: visible; width: 100%; }
  .chart { margin-top: 10pt; }
  .axis { font-weight: 400; letter-spacing: 0; text-transform: none; }

  ol { line-height: 1.7; margin-top: 4pt; padding-left: 14pt; }
  .cover { min-height: 620pt; padding-top: 24pt; }
  .cover h1 { font-size: 30pt; margin-top: 4pt; padding-bottom: 12pt; }
  .cover .subject { font-size: 14pt; margin: 10pt 0 22pt; }
  .running-header { color: #484848; display: flex; font-size: 8pt; gap: 18pt; white-space: nowrap; }
  .running-header > :first-child { flex: 1; overflow: hidden; text-overflow: ellipsis; }
</style>`;
