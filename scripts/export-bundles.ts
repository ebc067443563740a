import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from './run-expo';

const PLATFORMS = ['ios', 'android'];

export type Bundle = { platform: string; byteCount: number; sourcePaths: string[] };

function readBundle(outputDirectory: string, platform: string): Bundle {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => !name.endsWith('.map'));
  if (!bundleName) throw new Error(`${directory} has no bundle`);
  const bundlePath = path.join(directory, bundleName);
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  return { platform, byteCount: statSync(bundlePath).size, sourcePaths: sourceMap.sources };
}

/** Builds the production bundle of each platform in a temporary directory. */
export function exportBundles(): Bundle[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'daymark-bundles-'));
  // The Hermes compiler ships no binary for Linux on Arm.
  const bytecodeArguments = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  try {
    runExpo(
      ['export', ...platformArguments, ...bytecodeArguments, '--source-maps', '--output-dir', outputDirectory],
      'apps/mobile',
    );
    return PLATFORMS.map((platform) => readBundle(outputDirectory, platform));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
