import { execFileSync } from 'node:child_process';

import { BACKEND_DIRECTORY, findPython, PYTHON_ENV } from '../../dev/scripts/environment';

const PRINT_DATABASE_URL =
  'import sys; from dev.backend.databases import get_database_url; print(get_database_url(sys.argv[1]))';

function runPython(pythonArguments: string[], env: object = {}): string {
  return execFileSync(findPython(), pythonArguments, {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, ...PYTHON_ENV, ...env },
    encoding: 'utf8',
  });
}

/** Runs Python with the database and media directory of the server under test. */
export function runPythonOnServerData(pythonArguments: string[]): string {
  const databaseUrl = runPython(['-c', PRINT_DATABASE_URL, String(process.env.E2E_DATABASE_NAME)]);
  return runPython(pythonArguments, {
    DATABASE_URL: databaseUrl.trim(),
    MEDIA_DIRECTORY: process.env.E2E_MEDIA_DIRECTORY,
  });
}
