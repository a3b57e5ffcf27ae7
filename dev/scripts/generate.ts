/** Writes the OpenAPI file and the app's API types. With `--check`, fails if either is stale. */
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { ROOT_DIRECTORY, runCommand, runPythonModule } from './environment';

const GENERATED_PATHS = ['backend/openapi.json', 'mobile/lib/api/schema.d.ts'];

function generateFiles(directory: string): boolean {
  const openApiPath = path.join(directory, 'openapi.json');
  const typesPath = path.join(directory, 'schema.d.ts');
  // Without this option, a request field that has a default would be typed as required.
  const typeOptions = ['--default-non-nullable=false', '--output', typesPath];
  return (
    runPythonModule(['pinward', 'export-openapi', openApiPath]) &&
    runCommand('npx', ['openapi-typescript', openApiPath, ...typeOptions])
  );
}

function applyFile(directory: string, generatedPath: string, isCheck: boolean): void {
  const content = readFileSync(path.join(directory, path.basename(generatedPath)), 'utf8');
  const destination = path.join(ROOT_DIRECTORY, generatedPath);
  if (!isCheck) return writeFileSync(destination, content);
  if (readFileSync(destination, 'utf8') === content) return;
  console.error(`${generatedPath} is stale. Run \`npm run generate\`.`);
  process.exitCode = 1;
}

const { check = false } = parseArgs({ options: { check: { type: 'boolean' } } }).values;
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'pinward-api-'));
if (generateFiles(temporaryDirectory)) {
  for (const generatedPath of GENERATED_PATHS) applyFile(temporaryDirectory, generatedPath, check);
} else {
  process.exitCode = 1;
}
rmSync(temporaryDirectory, { recursive: true });
