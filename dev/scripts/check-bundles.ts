/** Exports the iOS and Android release bundles, and fails if they hold development code. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { exitWithError, EXPO_ENV, ROOT_DIRECTORY, runCommand } from './environment';

const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
const PLATFORMS = ['ios', 'android'];

// Source map paths start at the repository's root.
const ENTRY_POINT = '/mobile/index.tsx';
const FORBIDDEN_SOURCE = /^\/(dev|e2e|mobile\/test)\/|\.test\.tsx?$|\/react-native-web\//;

function listSources(platform: string): string[] {
  const directory = path.join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources);
}

// Hermes's compiler has no build for Linux on Arm.
const exportOptions = [
  '--no-bytecode',
  '--source-maps',
  ...PLATFORMS.flatMap((name) => ['-p', name]),
];
const isExported = runCommand('npx', ['expo', 'export', ...exportOptions], {
  cwd: APP_DIRECTORY,
  env: { ...EXPO_ENV, EXPO_PUBLIC_API_URL: 'https://api.pinward.example' },
});
if (!isExported) exitWithError('The export failed.');

for (const platform of PLATFORMS) {
  const sources = listSources(platform);
  if (!sources.includes(ENTRY_POINT)) exitWithError(`The ${platform} bundle lacks ${ENTRY_POINT}.`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    exitWithError(`The ${platform} bundle holds development code:\n${forbiddenSources.join('\n')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none of them development code`);
}
