import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import UNUSED_MAVEN_PERMISSIONS from '../apps/mobile/unused-maven-permissions.json';

/** The Maven libraries that are not known to declare a permission, by the start of their coordinates. */
const PERMISSION_FREE_PREFIXES = [
  ...['annotation', 'appcompat', 'browser', 'compose', 'coordinatorlayout', 'core', 'documentfile', 'fragment']
    .concat(['health', 'lifecycle', 'swiperefreshlayout', 'tracing', 'transition'])
    .map((group) => `androidx.${group}`),
  'com.facebook.',
  'com.google.android.material:',
  'com.google.code.gson:',
  'com.squareup.',
  'commons-',
  'io.github.lukmccall.pika:',
  'org.brotli:',
  'org.jetbrains.',
];

/** Returns the first group of each match of `pattern`, sorted and without repeats. */
export function listMatches(text: string, pattern: RegExp): string[] {
  return [...new Set(Array.from(text.matchAll(pattern), ([match, group]) => group ?? match))].sort();
}

/** Returns the concatenated content of `relativePath` in every installed package, transitive ones included. */
function readPackageFiles(relativePath: string): string {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8')) as { packages: object };
  return Object.keys(packages)
    .map((packageDirectory) => `${packageDirectory}/${relativePath}`)
    .filter((filePath) => filePath.includes('node_modules/') && existsSync(filePath))
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
}

/** Only Gradle downloads a Maven library's manifest, so a library or version that is not listed needs a review. */
function listMavenPermissions(): string[] {
  const permissionsByLibrary: Partial<Record<string, string[]>> = UNUSED_MAVEN_PERMISSIONS;
  const buildScripts = readPackageFiles('android/build.gradle') + readPackageFiles('android/build.gradle.kts');
  return listMatches(buildScripts, /^\s*(?:implementation|api)[ (]+['"]([^:'"]+:[^'"@]+)/gm)
    .filter((library) => !PERMISSION_FREE_PREFIXES.some((prefix) => library.startsWith(prefix)))
    .flatMap((library) => {
      const permissions = permissionsByLibrary[library];
      assert.ok(permissions, `Read the manifest of ${library}, and add it to unused-maven-permissions.json`);
      return permissions;
    });
}

/** Returns the permissions that Gradle's manifest merge keeps of those of the app and its libraries. */
export function listMergedPermissions(appManifest: string): string[] {
  const manifests = appManifest + readPackageFiles('android/src/main/AndroidManifest.xml');
  const declaredPermissions = listMatches(manifests, /<uses-permission[^>]*?android:name="(.+?)"/g);
  const removedPermissions = listMatches(
    appManifest,
    /<uses-permission android:name="([^"]+)"[^>]*tools:node="remove"/g,
  );
  return [...declaredPermissions, ...listMavenPermissions()].filter((name) => !removedPermissions.includes(name));
}
