/** Paths and prerequisites that the scripts and the end-to-end tests share. */
import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend');
export const DEV_APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/mobile');
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/data');

/** Puts this checkout's code ahead of any installed copy. */
export const PYTHON_ENV = { PYTHONPATH: [BACKEND_DIRECTORY, ROOT_DIRECTORY].join(path.delimiter) };

/** Stops Expo from contacting its account and telemetry servers. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

// The headless shell comes first because it opens a page with less CPU time.
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];
const MACOS_CHROMIUM_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

export function findPython(): string {
  const pythonPath = path.join(BACKEND_DIRECTORY, '.venv/bin/python');
  if (existsSync(pythonPath)) return pythonPath;
  return exitWithError(
    'backend/.venv is missing. Run: python3 -m venv backend/.venv && ' +
      'backend/.venv/bin/pip install -r backend/requirements-dev.txt -e backend',
  );
}

export function findChromium(): string {
  const commandPaths = String(process.env.PATH)
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)));
  return (
    process.env.CHROMIUM_PATH ??
    [...commandPaths, ...MACOS_CHROMIUM_PATHS].find((candidate) => existsSync(candidate)) ??
    exitWithError('Chromium is missing. Install it, or set CHROMIUM_PATH.')
  );
}

/** Runs a command to completion with its output shown, and returns whether it succeeded. */
export function runCommand(
  command: string,
  commandArguments: string[],
  { cwd = ROOT_DIRECTORY, env }: Pick<SpawnSyncOptions, 'cwd'> & { env?: object } = {},
): boolean {
  const options = { cwd, env: { ...process.env, ...env }, stdio: 'inherit' } as const;
  const { status, error } = spawnSync(command, commandArguments, options);
  if (error) throw error;
  return status === 0;
}

export function runPythonModule(moduleArguments: string[]): boolean {
  return runCommand(findPython(), ['-m', ...moduleArguments], {
    cwd: BACKEND_DIRECTORY,
    env: PYTHON_ENV,
  });
}

/** Returns `preferredPort` if it is free, and otherwise any free port. */
export async function findFreePort(preferredPort = 0): Promise<number> {
  const server = createServer().listen(preferredPort, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch (error) {
    if (preferredPort === 0) throw error;
    return findFreePort();
  }
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
