import { readFile } from 'node:fs/promises';
import type { Browser } from 'playwright-core';
import type { Screenshot } from './capture';

type Pane = { screenshot: Screenshot; top: number; caption: string };

const COLUMN_COUNT = 4;
const PANES_PER_SHEET = 8;

const SHEET_STYLE = `
  body { margin: 0; background: #8f8aa0; font: 600 19px/34px sans-serif; color: #000; }
  main { display: inline-grid; grid-template-columns: repeat(${COLUMN_COUNT}, auto); gap: 0 14px; padding: 0 14px 14px; }
  figure { margin: 0; }
  figcaption { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
  div { overflow: hidden; border-radius: 16px; }
  img { display: block; width: 100%; }
`;

/** Cuts a full-length screenshot into panes of the phone's height. */
function createPanes(screenshot: Screenshot): Pane[] {
  const paneCount = Math.ceil(screenshot.height / screenshot.variant.height);
  return Array.from({ length: paneCount }, (_, index) => ({
    screenshot,
    top: index * screenshot.variant.height,
    caption: paneCount > 1 ? `${index + 1}/${paneCount} ${screenshot.title}` : screenshot.title,
  }));
}

async function renderPane({ screenshot, top, caption }: Pane): Promise<string> {
  const { width, height } = screenshot.variant;
  const image = await readFile(screenshot.filePath, 'base64');
  return `<figure style="width: ${width}px">
    <figcaption>${caption.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</figcaption>
    <div style="height: ${height}px"><img style="margin-top: ${-top}px" src="data:image/png;base64,${image}"></div>
  </figure>`;
}

async function writeSheet(browser: Browser, panes: Pane[], sheetPath: string): Promise<void> {
  const figures = await Promise.all(panes.map(renderPane));
  const page = await browser.newPage({ viewport: { width: 1700, height: 1800 } });
  try {
    await page.setContent(`<style>${SHEET_STYLE}</style><main>${figures.join('')}</main>`);
    const clip = await page.evaluate(async () => {
      await Promise.all(Array.from(document.images, (image) => image.decode()));
      return document.querySelector('main')!.getBoundingClientRect().toJSON();
    });
    await page.screenshot({ path: sheetPath, clip });
  } finally {
    await page.close();
  }
}

/** Writes `<pathPrefix>-<number>.png` for screenshots of one variant, and returns the paths. */
export async function writeContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
  pathPrefix: string,
): Promise<string[]> {
  const panes = screenshots.flatMap(createPanes);
  const sheetPaths: string[] = [];
  for (let paneIndex = 0; paneIndex < panes.length; paneIndex += PANES_PER_SHEET) {
    const sheetPath = `${pathPrefix}-${sheetPaths.length + 1}.png`;
    await writeSheet(browser, panes.slice(paneIndex, paneIndex + PANES_PER_SHEET), sheetPath);
    sheetPaths.push(sheetPath);
  }
  return sheetPaths;
}
