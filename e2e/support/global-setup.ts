import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { startDevBackend } from '../../dev/scripts/backend';
import { DATA_DIRECTORY, findFreePort } from '../../dev/scripts/environment';
import { exportWebBuild, WEB_BUILD_DIRECTORY } from './web-build';

/** Starts the real server on a temporary database and serves the dev app, both on free ports. */
export default async function startServers(): Promise<() => Promise<void>> {
  const apiPort = await findFreePort();
  const databaseName = `pinward_e2e_${apiPort}`;
  // Kept between runs: hole images are named by their content and are slow to render.
  const mediaDirectory = process.env.E2E_MEDIA_DIRECTORY ?? path.join(DATA_DIRECTORY, 'e2e-media');
  const backend = startDevBackend(apiPort, [
    `--temporary-database=${databaseName}`,
    `--media-directory=${mediaDirectory}`,
  ]);
  await Promise.all([backend.ready, exportWebBuild()]);

  const appServer = createServer(sirv(WEB_BUILD_DIRECTORY, { single: true, dev: true }));
  await once(appServer.listen(0, '127.0.0.1'), 'listening');

  Object.assign(process.env, {
    E2E_API_URL: `http://127.0.0.1:${apiPort}`,
    E2E_APP_URL: `http://127.0.0.1:${(appServer.address() as AddressInfo).port}`,
    E2E_DATABASE_NAME: databaseName,
    E2E_MEDIA_DIRECTORY: mediaDirectory,
  });
  return async () => {
    appServer.close();
    await backend.stop();
  };
}
