import { existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import type { Screenshot } from './capture';
import { launchChromium } from './chromium';
import { writeContactSheets } from './contact-sheet';
import { parseOptions, type Options } from './options';
import { EXPORT_DIRECTORY, exportPreview } from './preview-site';
import { runScenario } from './run-scenario';
import { loadScenarios, type Scenario } from './scenario';
import { TIME_ZONE } from './starting-account';
import { STRIP_FEATURE, STRIP_PIXEL_RATIO, writeStrip } from './strip';
import { DEFAULT_VARIANT } from './variants';

const OUTPUT_DIRECTORY = 'artifacts/screenshots';

const getScenarioName = ({ route, state }: Scenario): string => `${route}-${state}`.replace(/[^a-z\d]+/gi, '-');

function reportProblem(subject: string, problem: string): void {
  console.error(`FAILED ${subject}: ${problem}`);
  process.exitCode = 1;
}

async function captureFeature(browser: Browser, feature: string, options: Options): Promise<void> {
  const directory = path.join(OUTPUT_DIRECTORY, feature);
  const isStrip = feature === STRIP_FEATURE;
  const variants = isStrip ? [DEFAULT_VARIANT] : options.variants;
  const scenarios = (await loadScenarios(feature)).filter(({ route, state }) =>
    options.scenarioPattern.test(`${route} ${state}`),
  );
  if (scenarios.length === 0) return;
  await rm(directory, { recursive: true, force: true });
  await mkdir(path.join(directory, 'screens'), { recursive: true });

  const screenshots: Screenshot[] = [];
  for (const scenario of scenarios) {
    const name = getScenarioName(scenario);
    const result = await runScenario(scenario, {
      browser,
      variants,
      pixelRatio: isStrip ? STRIP_PIXEL_RATIO : 1,
      pathPrefix: path.join(directory, 'screens', name),
    });
    screenshots.push(...result.screenshots);
    for (const problem of new Set(result.problems)) reportProblem(`${feature}/${name}`, problem);
    if (result.problems.length === 0) console.log(`captured ${feature}/${name}`);
  }
  if (isStrip) return writeStrip(screenshots, path.join(directory, 'screens.png'));
  for (const variant of variants) {
    const variantScreenshots = screenshots.filter((screenshot) => screenshot.variant === variant);
    const sheetPaths = await writeContactSheets(browser, variantScreenshots, path.join(directory, variant.name));
    if (sheetPaths.length > 0) console.log(sheetPaths.join(' '));
  }
}

async function takeScreenshots(options: Options): Promise<void> {
  process.env.TZ = TIME_ZONE;
  if (options.shouldExport) exportPreview();
  if (!options.shouldCapture) return;
  if (!existsSync(EXPORT_DIRECTORY)) return reportProblem('--skip-export', `${EXPORT_DIRECTORY} does not exist`);
  const browser = await launchChromium();
  for (const feature of options.features) {
    await captureFeature(browser, feature, options).catch((error: Error) => reportProblem(feature, `${error.stack}`));
  }
  await browser.close();
}

void takeScreenshots(parseOptions());
