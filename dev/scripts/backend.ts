import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  DATA_DIRECTORY,
  findFreePort,
  findPython,
  PYTHON_ENV,
  ROOT_DIRECTORY,
} from './environment';

const POLL_INTERVAL_MS = 250;

interface DevBackend {
  process: ChildProcess;
  /** Resolves when the server answers, and rejects if it exits first. */
  ready: Promise<void>;
  stop(): Promise<void>;
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

async function waitUntilHealthy(child: ChildProcess, port: number): Promise<void> {
  while (isRunning(child)) {
    const response = await fetch(`http://127.0.0.1:${port}/health`).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error('The server exited during start-up.');
}

/** Starts `python -m dev.backend` on `port` with further command-line `options`. */
export function startDevBackend(port: number, options: string[]): DevBackend {
  const child = spawn(findPython(), ['-m', 'dev.backend', '--port', String(port), ...options], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...PYTHON_ENV },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.once('exit', () => child.kill());
  return {
    process: child,
    ready: waitUntilHealthy(child, port),
    async stop() {
      if (child.kill() && isRunning(child)) await once(child, 'exit');
    },
  };
}

/** Starts the dev server on a free port, with a database that is dropped when it stops. */
export async function startTestBackend() {
  const port = await findFreePort();
  const databaseName = `pinward_e2e_${port}`;
  // Kept between runs: hole images are named by their content and are slow to render.
  const mediaDirectory = process.env.E2E_MEDIA_DIRECTORY ?? path.join(DATA_DIRECTORY, 'e2e-media');
  const backend = startDevBackend(port, [
    `--temporary-database=${databaseName}`,
    `--media-directory=${mediaDirectory}`,
  ]);
  return { ...backend, url: `http://127.0.0.1:${port}`, databaseName, mediaDirectory };
}
