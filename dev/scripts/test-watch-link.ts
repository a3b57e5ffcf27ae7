/** Runs the watch link test against the real server. watch/check.sh compiles the core for it. */
import path from 'node:path';

import { startTestBackend } from './backend';
import { ROOT_DIRECTORY, runCommand } from './environment';

async function runLinkTest(): Promise<boolean> {
  const backend = await startTestBackend();
  try {
    await backend.ready;
    return runCommand(
      'npx',
      ['jest', '--runInBand', '--verbose', '--selectProjects=ios', '--testMatch=**/*.link-test.ts'],
      {
        cwd: path.join(ROOT_DIRECTORY, 'mobile'),
        env: { LINK_TEST_API_URL: backend.url },
      },
    );
  } finally {
    await backend.stop();
  }
}

void runLinkTest().then((hasPassed) => (process.exitCode = hasPassed ? 0 : 1));
