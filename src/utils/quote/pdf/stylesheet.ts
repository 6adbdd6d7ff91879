import type { Markup } from './html';

export const stylesheet: Markup = {
  markup: `
@page { size: A4; margin: 14mm; @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; color: #57534e; } }
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  font: 9.5pt/1.35 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
  font-variant-numeric: tabular-nums; font-variant-ligatures: none;
  color: #1c1917; background: #fff; overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
header {
  display: flex; justify-content: space-between; gap: 10mm;
  padding-bottom: 4mm; margin-bottom: 5mm; border-bottom: 2pt solid #c2410c;
}
header > :last-child { flex: none; text-align: right; }
h1, .issuer { font-size: 17pt; line-height: 1.2; font-weight: 700; }
h1 { color: #9a3412; }
h2 { font-size: 11.5pt; margin-bottom: 1.5mm; }
small { display: block; font-size: 8pt; font-weight: 400; color: #57534e; }
.client { font-size: 11pt; margin-bottom: 4mm; }
.omitted { margin-top: 3mm; padding: 2mm 3mm; border: 0.75pt solid #9a3412; }

table { width: 100%; border-collapse: collapse; }
thead { display: table-header-group; }
tr, .whole { break-inside: avoid; page-break-inside: avoid; }
th, td { padding: 1.6mm 0 1.6mm 4mm; text-align: right; vertical-align: top; border-bottom: 0.5pt solid #d6d3d1; }
th:first-child, td:first-child { padding-left: 0; text-align: left; white-space: nowrap; }
th { font-size: 8.5pt; color: #57534e; vertical-align: bottom; border-bottom: 1pt solid #1c1917; }
.lines td, .lines th { overflow-wrap: normal; }
.lines .product { width: 34%; padding-left: 2mm; text-align: left; overflow-wrap: anywhere; }
.figure { white-space: nowrap; }
.strong { font-size: 11.5pt; font-weight: 700; }

.sections { display: flex; gap: 10mm; margin-top: 6mm; }
.sections section { flex: 0 1 50%; }
.sections section > small { margin-top: 1.5mm; }

.drawings { padding-top: 5mm; }
.row { display: flex; }
small + .row { margin-top: 3mm; }
figure { width: 25%; padding: 0 2mm; text-align: center; font-size: 8.5pt; }
.stage { margin-bottom: 1.5mm; display: flex; align-items: flex-end; justify-content: center; }
.stage svg { display: block; width: 100%; height: 100%; }
.swatch { display: inline-block; width: 2.4mm; height: 2.4mm; border: 0.5pt solid #57534e; }
footer { margin-top: 6mm; padding-top: 2mm; border-top: 0.5pt solid #d6d3d1; }
`,
};
