/** Generates the native projects, and fails unless autolinking finds the local modules. */
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { exitWithError, EXPO_ENV, ROOT_DIRECTORY, runCommand } from './environment';

const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
const EXPECTED_MODULES = {
  android: ['store-billing', 'watch-transport'],
  apple: ['store-billing'],
};

function listLinkedModules(platform: string): string[] {
  const commandArguments = ['expo-modules-autolinking', 'resolve', '--json', '-p', platform];
  const output = execFileSync('npx', commandArguments, { cwd: APP_DIRECTORY, encoding: 'utf8' });
  const { modules } = JSON.parse(output) as { modules: { packageName: string }[] };
  return modules.map(({ packageName }) => packageName);
}

const isGenerated = runCommand('npx', ['expo', 'prebuild', '--no-install'], {
  cwd: APP_DIRECTORY,
  env: { ...EXPO_ENV, CI: '1' },
});
if (!isGenerated) exitWithError('expo prebuild failed.');

for (const [platform, expectedNames] of Object.entries(EXPECTED_MODULES)) {
  const linkedNames = listLinkedModules(platform);
  const missingName = expectedNames.find((name) => !linkedNames.includes(name));
  if (missingName) exitWithError(`Autolinking for ${platform} does not find ${missingName}.`);
  console.log(`${platform}: autolinking finds ${expectedNames.join(' and ')}`);
}
