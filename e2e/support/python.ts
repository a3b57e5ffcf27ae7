import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { BACKEND_DIRECTORY, findPython, PYTHON_ENV } from '../../dev/scripts/environment';

const PRINT_DATABASE_URL =
  'import sys; from dev.backend.databases import get_database_url; print(get_database_url(sys.argv[1]))';

// A synchronous call would block Node from noticing that the server closed an idle connection.
async function runPython(pythonArguments: string[], env: object = {}): Promise<string> {
  const { stdout } = await promisify(execFile)(findPython(), pythonArguments, {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, ...PYTHON_ENV, ...env },
  });
  return stdout;
}

/** Runs Python with the database and media directory of the server under test. */
export async function runPythonOnServerData(pythonArguments: string[]): Promise<string> {
  const databaseUrl = await runPython([
    '-c',
    PRINT_DATABASE_URL,
    String(process.env.E2E_DATABASE_NAME),
  ]);
  return runPython(pythonArguments, {
    DATABASE_URL: databaseUrl.trim(),
    MEDIA_DIRECTORY: process.env.E2E_MEDIA_DIRECTORY,
  });
}
