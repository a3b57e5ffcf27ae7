import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { DEV_APP_DIRECTORY, EXPO_ENV, ROOT_DIRECTORY } from '../../dev/scripts/environment';

export const WEB_BUILD_DIRECTORY = path.join(DEV_APP_DIRECTORY, 'dist');

const DIGEST_PATH = path.join(WEB_BUILD_DIRECTORY, 'sources.sha256');
// mobile/test is a source, because the dev app imports its fake store and watch.
const IGNORED_NAME = /^(\..*|node_modules|dist|android|ios)$|\.test\.tsx?$/;

function listSourcePaths(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter(({ name }) => !IGNORED_NAME.test(name))
    .flatMap((entry) => {
      const entryPath = path.join(directory, entry.name);
      return entry.isDirectory() ? listSourcePaths(entryPath) : [entryPath];
    });
}

function digestSources(): string {
  const hash = createHash('sha256');
  for (const sourcePath of [
    path.join(ROOT_DIRECTORY, 'package-lock.json'),
    ...listSourcePaths(path.join(ROOT_DIRECTORY, 'mobile')),
    ...listSourcePaths(DEV_APP_DIRECTORY),
  ]) {
    hash.update(sourcePath).update(readFileSync(sourcePath));
  }
  return hash.digest('hex');
}

/** Exports the dev app for the browser, unless its sources are unchanged since the last export. */
export async function exportWebBuild(): Promise<void> {
  const digest = digestSources();
  if (existsSync(DIGEST_PATH) && readFileSync(DIGEST_PATH, 'utf8') === digest) return;
  console.log('Exporting the dev app…');
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: DEV_APP_DIRECTORY,
    env: { ...process.env, ...EXPO_ENV },
  });
  writeFileSync(DIGEST_PATH, digest);
}
