// Builds the iOS and Android bundles, and fails if one contains a fake, test support or server code.
import assert from 'node:assert/strict';
import { exportBundles } from './export-bundles';

const FORBIDDEN_SOURCE =
  /platform\/fakes\/|mobile\/src\/testing\/|apps\/(server|preview)\/|node_modules\/(sql\.js|hono|kysely|pg)\//;

for (const { platform, byteCount, sourcePaths } of exportBundles()) {
  assert.ok(
    sourcePaths.some((sourcePath) => sourcePath.includes('platform/native/')),
    `The ${platform} source map lists no native adapter, so its paths cannot be checked`,
  );
  const forbiddenPaths = sourcePaths.filter((sourcePath) => FORBIDDEN_SOURCE.test(sourcePath));
  assert.deepEqual(forbiddenPaths, [], `The ${platform} bundle contains ${forbiddenPaths.join(', ')}`);
  console.log(`${platform}: ${sourcePaths.length} modules, ${(byteCount / 1e6).toFixed(2)} MB, no fake or server code`);
}
