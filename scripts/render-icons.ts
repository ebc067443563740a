// Renders the app's PNG icons from apps/mobile/assets/icon.svg. Run it after changing that file.
import { readFileSync, writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';

const ASSETS_DIRECTORY = 'apps/mobile/assets';

const drawing = readFileSync(`${ASSETS_DIRECTORY}/icon.svg`, 'utf8').replace(/<\/?svg[^>]*>/g, '');

/** A sun on the horizon in one color, for the icons that Android tints. */
const SILHOUETTE = `<path d="M212 600a300 300 0 0 1 600 0z" fill="#fff"/>
  <path d="M92 700H932M292 820H732" stroke="#fff" stroke-width="72" stroke-linecap="round"/>`;

function scaleAboutCenter(content: string, scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${content}</g>`;
}

function clipToRoundedSquare(content: string, radius: number): string {
  return `<clipPath id="clip"><rect width="1024" height="1024" rx="${radius}"/></clipPath><g clip-path="url(#clip)">${content}</g>`;
}

// An adaptive icon shows its central two thirds, and Android's splash screen crops to a circle.
const ICONS = [
  { name: 'icon', width: 1024, content: drawing },
  { name: 'adaptive-icon', width: 1024, content: scaleAboutCenter(drawing, 0.75) },
  { name: 'monochrome-icon', width: 1024, content: scaleAboutCenter(SILHOUETTE, 0.55) },
  { name: 'notification-icon', width: 96, content: SILHOUETTE },
  { name: 'splash-icon', width: 512, content: clipToRoundedSquare(drawing, 256) },
];

for (const { name, width, content } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${content}</svg>`;
  writeFileSync(
    `${ASSETS_DIRECTORY}/${name}.png`,
    new Resvg(svg, { fitTo: { mode: 'width', value: width } }).render().asPng(),
  );
}
