import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const BODY_FONT = 'Atkinson Hyperlegible Next';

const FONTS = [
  { family: 'Literata', weight: 600, file: 'literata/600SemiBold/Literata_600SemiBold.ttf' },
  {
    family: BODY_FONT,
    weight: 400,
    file: 'atkinson-hyperlegible-next/400Regular/AtkinsonHyperlegibleNext_400Regular.ttf',
  },
  { family: BODY_FONT, weight: 700, file: 'atkinson-hyperlegible-next/700Bold/AtkinsonHyperlegibleNext_700Bold.ttf' },
];

const LAYOUT_STYLES = `
  :root { --series-0: #2a2678; --series-1: #d9730d; --series-2: #0f7490; --track: #ede8de; }
  @media (prefers-color-scheme: dark) {
    :root { --series-0: #dad7ff; --series-1: #f0952f; --series-2: #2c8fb0; --track: #2b2a3d; }
  }
  body { max-width: 54rem; font-family: '${BODY_FONT}', system-ui, sans-serif; print-color-adjust: exact; }
  section.card { padding: clamp(20px, 4vw, 28px); break-inside: avoid; }
  .finding { font-size: 1.1875rem; }
  .method { margin-top: 12px; color: var(--text-secondary); font-size: 0.9375rem; }

  .totals {
    display: grid; grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr)); gap: 16px 20px; margin: 24px 0 0;
    padding: clamp(20px, 4vw, 28px); border-radius: 24px; background: var(--primary-container);
  }
  .totals div { display: flex; flex-direction: column-reverse; justify-content: flex-end; }
  .totals dt { color: var(--text-secondary); font-size: 0.9375rem; line-height: 1.3; }
  .totals dd { margin: 0; color: var(--primary); font: 600 2.25rem/1.3 Literata, serif; }

  figure { margin: 16px 0 0; }
  figcaption { color: var(--text-secondary); font-size: 0.8125rem; text-align: center; }
  .legend { display: flex; flex-wrap: wrap; gap: 4px 20px; margin: 0; padding: 0; font-size: 0.9375rem; }
  .legend li { display: flex; align-items: center; gap: 8px; }
  .plot-area { padding: 24px 20px 32px 48px; }
  .plot { display: block; width: 100%; height: 220px; }
  .plot, .plot svg { overflow: visible; }
  .plot line { stroke: var(--divider); }
  .plot text { fill: var(--text-secondary); font-size: 0.8125rem; }
  .plot circle { fill: currentColor; }
  .plot polyline, .legend path {
    fill: none; stroke: currentColor; stroke-width: 3; stroke-linecap: round; stroke-linejoin: round;
    vector-effect: non-scaling-stroke;
  }
  .series-0 { color: var(--series-0); }
  .series-1 { color: var(--series-1); stroke-dasharray: 7 7; }
  .series-2 { color: var(--series-2); stroke-dasharray: 0 6; }

  .bars { display: grid; grid-template-columns: 15rem 1fr; gap: 8px 16px; margin: 20px 0; }
  .bars dd { display: flex; align-items: center; gap: 12px; margin: 0; }
  .bars b { min-width: 3.5rem; text-align: right; }
  .track { flex: 1; height: 14px; border-radius: 7px; background: var(--track); }
  .track span { display: block; height: 100%; border-radius: 7px; background: var(--primary); }
  @media (max-width: 36rem) {
    .bars { grid-template-columns: 1fr; gap: 0; }
    .bars dd { margin-bottom: 8px; }
    .ticks text:nth-child(even) { display: none; }
  }

  summary { padding: 11px 0; color: var(--primary); font-weight: 700; cursor: pointer; }
  .table-area { overflow-x: auto; }
  table { width: 100%; border-collapse: collapse; font-size: 0.9375rem; overflow-wrap: normal; }
  th, td { padding: 8px 0 8px 8px; border-bottom: 1px solid var(--divider); font-weight: 400; text-align: right; }
  td, .bars b { font-variant-numeric: tabular-nums; }
  th:first-child { padding-left: 0; text-align: left; }
  thead th { font-weight: 700; }
  @media print { body { padding: 0; background: none; } details:not([open]) { display: none; } }
`;

/** Includes the app's typefaces as data URLs, so that the page loads nothing. */
export function buildReportStyles(): string {
  const moduleLoader = createRequire(import.meta.url);
  const fontFaces = FONTS.map(({ family, weight, file }) => {
    const base64 = readFileSync(moduleLoader.resolve(`@expo-google-fonts/${file}`), 'base64');
    return `@font-face { font-family: '${family}'; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`;
  });
  return [...fontFaces, LAYOUT_STYLES].join('\n');
}
