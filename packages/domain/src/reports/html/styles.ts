import type { Markup } from './markup';

export const REPORT_MARGIN_POINTS = 28;

// Fonts are the system's, so printing needs no file or network. No meaning depends on color or on a background.
export const REPORT_STYLES: Markup = {
  source: `
@page { size: letter; margin: ${REPORT_MARGIN_POINTS}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { padding: 0 1px; font: 11.5px/1.3 'Helvetica Neue', Roboto, Arial, sans-serif; color: #1d1b2e; background: #fff; overflow-wrap: anywhere; }
/* iOS prints a CSS pixel as 0.8 pt and Chromium as 0.75 pt. */
@supports (-webkit-touch-callout: none) { body { zoom: 0.9375; } }
@media screen { body { width: 8.5in; padding: ${REPORT_MARGIN_POINTS}pt; } }
h1, h2 { font-family: Georgia, 'Noto Serif', serif; }
h1 { font-size: 25px; line-height: 1.15; margin: 2px 0; }
h1.long { font-size: 15px; }
h2 { font-size: 15px; display: inline; margin-right: 7px; }
section { margin-top: 11px; }
.heading { margin-bottom: 4px; break-after: avoid; }
.muted, thead th { color: #4b485c; }
header { display: flex; justify-content: space-between; align-items: flex-end; gap: 20px; padding-bottom: 8px; border-bottom: 2.5px solid #2a2678; }
.brand { color: #2a2678; font-weight: bold; }
.range { text-align: right; white-space: nowrap; }
.range b { font-size: 14px; display: block; margin-bottom: 2px; }
.columns { display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)); gap: 5px 10px; }
.change { border: 1px solid #7a768a; border-radius: 9px; padding: 6px 11px 5px; }
.change div { display: flex; justify-content: space-between; align-items: baseline; }
.change big { font-size: 20px; font-weight: bold; }
.event { display: flex; gap: 6px; break-inside: avoid; }
.letter { flex: none; display: block; width: 15px; height: 15px; border: 1.3px solid #1d1b2e; border-radius: 50%; font-size: 9.5px; line-height: 12.5px; font-weight: bold; text-align: center; color: #1d1b2e; }
.finding { margin-top: 3px; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; font-variant-numeric: tabular-nums; }
tr { break-inside: avoid; }
th, td { text-align: right; }
th:first-child { text-align: left; }
th span { font-weight: normal; }
thead th { font-size: 10.5px; line-height: 1.15; vertical-align: bottom; padding-bottom: 3px; }
tbody tr { border-bottom: 1px solid #ddd7cb; }
tbody tr:first-child { border-top: 1px solid #1d1b2e; }
.chart { padding-left: 18px; }
.chart svg { display: block; width: 100%; height: 20px; margin: 2px 0; overflow: visible; }
.chart svg * { vector-effect: non-scaling-stroke; }
.area { fill: #e6e4fa; }
.line { fill: none; stroke: #2a2678; stroke-width: 1.2; stroke-linecap: round; stroke-linejoin: round; }
.threshold { stroke: #7a768a; stroke-width: 0.8; stroke-dasharray: 1 2; }
.marker { stroke: #7a768a; stroke-width: 0.7; }
.scale { font-size: 8.5px; line-height: 11px; text-align: left; padding-left: 4px; white-space: nowrap; }
.axis { display: flex; justify-content: space-between; font-weight: normal; }
.letters { position: relative; height: 15px; margin-top: 2px; }
.letters .letter { position: absolute; margin-left: -7.5px; }
.bottom { display: flex; gap: 22px; align-items: flex-start; }
.bottom section { flex: 1; min-width: 0; max-width: 60%; }
.tasks td { height: 17px; }
.note { margin-top: 3px; font-size: 10.5px; }
.questions { background: #f7f4ee; border: 1px solid #ddd7cb; border-radius: 9px; padding: 9px 13px 11px; }
ol { padding-left: 24px; }
li { margin-top: 5px; break-inside: avoid; }
li::marker { font-weight: bold; }
.empty { margin: 72px 0; text-align: center; }
footer { display: flex; justify-content: space-between; margin-top: 12px; padding-top: 6px; border-top: 1px solid #1d1b2e; font-size: 10.5px; break-inside: avoid; }
.continuation { break-before: page; }
.event-list { columns: 2; column-gap: 24px; }
.event-list .event { padding: 3px 0; border-top: 1px solid #ddd7cb; }
`,
};
