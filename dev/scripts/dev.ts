/** Starts the server, its stand-ins and the app. `--lan` makes them reachable from a phone. */
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { startDevBackend } from './backend';
import { DEV_APP_DIRECTORY, exitWithError, EXPO_ENV, findFreePort } from './environment';

const PREFERRED_API_PORT = 8000;
const PREFERRED_APP_PORT = 8081;

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return lanInterface?.address ?? exitWithError('--lan needs an IPv4 network connection.');
}

function printAddresses(apiUrl: string, appPort: number): void {
  console.log(`
  Pinward is running. Ctrl-C stops it.

  App         http://localhost:${appPort}  (use a phone-sized window)
  Server      ${apiUrl}
  Staff tool  ${apiUrl}/admin

  Test logins  regular@example.com (round history), new@example.com (no rounds),
               staff@example.com (staff tool)
  Sign-in code In the app's dev drawer (the handle at the left edge),
               or at ${apiUrl}/dev/inbox/latest
`);
}

async function startDevelopment(isLan: boolean): Promise<void> {
  const apiPort = await findFreePort(PREFERRED_API_PORT);
  const appPort = await findFreePort(PREFERRED_APP_PORT);
  const apiUrl = `http://${isLan ? findLanAddress() : '127.0.0.1'}:${apiPort}`;

  console.log('Preparing the database and demo data…');
  const host = isLan ? '0.0.0.0' : '127.0.0.1';
  const backend = startDevBackend(apiPort, ['--host', host, '--public-url', apiUrl]);
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
  // The server has printed the reason.
  await backend.ready.catch(() => process.exit(1));

  const expoArguments = [
    'start',
    '--go',
    '--port',
    String(appPort),
    isLan ? '--lan' : '--localhost',
  ];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: DEV_APP_DIRECTORY,
    env: { ...process.env, ...EXPO_ENV, EXPO_PUBLIC_API_URL: apiUrl },
    stdio: 'inherit',
  });
  process.once('exit', () => expo.kill());
  for (const child of [backend.process, expo]) child.on('exit', (code) => process.exit(code ?? 0));
  printAddresses(apiUrl, appPort);
}

void startDevelopment(parseArgs({ options: { lan: { type: 'boolean' } } }).values.lan ?? false);
