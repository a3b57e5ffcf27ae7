/** Runs every static check, and lists those that failed. */
import concurrently from 'concurrently';

import { findPython, PYTHON_ENV, ROOT_DIRECTORY } from './environment';

const MAX_PROCESS_COUNT = 2;

const python = `cd backend && "${findPython()}" -m`;

const env = { ...PYTHON_ENV, MYPYPATH: ROOT_DIRECTORY };

const COMMANDS = {
  eslint: 'eslint . --max-warnings 0',
  'tsc app': 'tsc --noEmit --project mobile',
  'tsc dev app': 'tsc --noEmit --project dev/mobile',
  'tsc tools': 'tsc --noEmit',
  mypy: `${python} mypy -p pinward -p dev -p bench`,
  prettier: 'prettier --check . --log-level warn',
  ruff: `${python} ruff check . ../dev ../bench`,
  'ruff format': `${python} ruff format --check . ../dev ../bench`,
  'generated files': 'tsx dev/scripts/generate.ts --check',
};

const { result } = concurrently(
  Object.entries(COMMANDS).map(([name, command]) => ({ name, command, env })),
  { cwd: ROOT_DIRECTORY, maxProcesses: MAX_PROCESS_COUNT, group: true },
);

result.catch((events: Awaited<typeof result>) => {
  const names = events.filter(({ exitCode }) => exitCode !== 0).map(({ command }) => command.name);
  console.error(`Failed: ${names.join(', ')}`);
  process.exitCode = 1;
});
