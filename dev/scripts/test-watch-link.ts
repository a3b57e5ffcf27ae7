/** Runs the watch link test against the real server. watch/check.sh compiles the core for it. */
import path from 'node:path';

import { startDevBackend } from './backend';
import { DATA_DIRECTORY, findFreePort, ROOT_DIRECTORY, runCommand } from './environment';

async function runLinkTest(): Promise<boolean> {
  const port = await findFreePort();
  const mediaDirectory = process.env.E2E_MEDIA_DIRECTORY ?? path.join(DATA_DIRECTORY, 'e2e-media');
  const backend = startDevBackend(port, [
    `--temporary-database=pinward_watch_${port}`,
    `--media-directory=${mediaDirectory}`,
  ]);
  try {
    await backend.ready;
    return runCommand(
      'npx',
      ['jest', '--runInBand', '--verbose', '--selectProjects=ios', '--testMatch=**/*.link-test.ts'],
      {
        cwd: path.join(ROOT_DIRECTORY, 'mobile'),
        env: { LINK_TEST_API_URL: `http://127.0.0.1:${port}` },
      },
    );
  } finally {
    await backend.stop();
  }
}

void runLinkTest().then((hasPassed) => (process.exitCode = hasPassed ? 0 : 1));
