import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

import { startTestBackend } from '../../dev/scripts/backend';
import { exportWebBuild, WEB_BUILD_DIRECTORY } from './web-build';

/** Starts the real server on a temporary database and serves the dev app, both on free ports. */
export default async function startServers(): Promise<() => Promise<void>> {
  const backend = await startTestBackend();
  await Promise.all([backend.ready, exportWebBuild()]);

  const appServer = createServer(sirv(WEB_BUILD_DIRECTORY, { single: true, dev: true }));
  await once(appServer.listen(0, '127.0.0.1'), 'listening');

  Object.assign(process.env, {
    E2E_API_URL: backend.url,
    E2E_APP_URL: `http://127.0.0.1:${(appServer.address() as AddressInfo).port}`,
    E2E_DATABASE_NAME: backend.databaseName,
    E2E_MEDIA_DIRECTORY: backend.mediaDirectory,
  });
  return async () => {
    appServer.close();
    await backend.stop();
  };
}
