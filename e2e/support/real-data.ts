import path from 'node:path';

import type { DevCourse } from '../../dev/mobile/courses';
import { runPythonOnServerData } from './python';
import { getCourse } from './server';

export function getRealDataPath(relativePath: string): string {
  const directory = process.env.REAL_DATA_DIRECTORY;
  if (!directory) throw new Error('REAL_DATA_DIRECTORY is not set');
  return path.resolve(directory, relativePath);
}

/** Imports and publishes a file with `pinward import-course`. Repeating an import is harmless. */
export async function importRealCourse(
  name: string,
  file: string,
  options: string[] = [],
): Promise<DevCourse> {
  const filePath = getRealDataPath(`courses/${file}`);
  const command = ['-m', 'pinward', 'import-course', filePath, '--publish', '--name', name];
  await runPythonOnServerData([...command, ...options]);
  return getCourse(name);
}

export function importDeerRun(): Promise<DevCourse> {
  const terrainPath = getRealDataPath('terrain/us_deer_run.tif');
  return importRealCourse('Deer Run', 'us_deer_run.osm', ['--terrain', terrainPath]);
}
