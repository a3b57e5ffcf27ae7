/**
 * A real OpenID provider, configured like Kakao, that signs in whatever name is typed.
 * It also stands in for Kakao's unlink API; `GET /linked-accounts` lists the accounts still linked.
 * Usage: `openid-provider.mts REDIRECT_URI`. Prints its settings as one line of JSON, and
 * exits when its standard input closes.
 */
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import Provider from 'oidc-provider';

const LIFETIME_SECONDS = 600;

const LOGIN_PAGE = `<!doctype html>
<meta name="viewport" content="width=device-width">
<title>Kakao stand-in</title>
<form method="post" style="font:16px system-ui;display:grid;gap:12px;max-width:320px;margin:48px auto">
  <h1>Kakao stand-in</h1>
  <label>Account <input name="account" value="golfer"></label>
  <button name="action" value="agree">Agree and continue</button>
  <button name="action" value="cancel">Cancel</button>
</form>`;

const redirectUri = String(process.argv[2]);
const host = new URL(redirectUri).hostname;
const server = createServer().listen(0, host);
await once(server, 'listening');

const issuer = `http://${host}:${(server.address() as AddressInfo).port}`;
const client = { client_id: 'pinward', client_secret: randomUUID() };
const adminKey = randomUUID();
const linkedAccounts = new Set<string>();
const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

// The library warns that it keeps its state in memory, which is intended here.
console.warn = () => {};

const provider = new Provider(issuer, {
  clients: [
    { ...client, redirect_uris: [redirectUri], token_endpoint_auth_method: 'client_secret_post' },
  ],
  cookies: { keys: [randomUUID()] },
  jwks: { keys: [privateKey.export({ format: 'jwk' })] },
  pkce: { required: () => true },
  features: { devInteractions: { enabled: false } },
  ttl: Object.fromEntries(
    ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map((name) => [
      name,
      LIFETIME_SECONDS,
    ]),
  ),
  // Every subject claims a test login's address, which must not lead into that account.
  claims: { openid: ['sub', 'email'] },
  findAccount: (_, sub) => ({
    accountId: sub,
    claims: () => ({ sub, email: 'regular@example.com' }),
  }),
});

async function handleLogin(request: IncomingMessage, response: ServerResponse): Promise<void> {
  if (request.method === 'GET') {
    response.writeHead(200, { 'Content-Type': 'text/html' }).end(LOGIN_PAGE);
    return;
  }
  const form = new URLSearchParams(await text(request));
  const accountId = form.get('account');
  if (form.get('action') !== 'agree' || !accountId) {
    return provider.interactionFinished(request, response, { error: 'access_denied' });
  }
  linkedAccounts.add(accountId);
  const grant = new provider.Grant({ accountId, clientId: client.client_id });
  grant.addOIDCScope('openid');
  const result = { login: { accountId }, consent: { grantId: await grant.save() } };
  return provider.interactionFinished(request, response, result);
}

function sendJson(response: ServerResponse, status: number, body: object): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

async function handleUnlink(request: IncomingMessage, response: ServerResponse): Promise<void> {
  const form = new URLSearchParams(await text(request));
  const id = form.get('target_id') ?? '';
  if (request.headers.authorization !== `KakaoAK ${adminKey}`) {
    sendJson(response, 401, { code: -401 });
  } else if (form.get('target_id_type') !== 'user_id') sendJson(response, 400, { code: -2 });
  else if (linkedAccounts.delete(id)) sendJson(response, 200, { id });
  else sendJson(response, 400, { code: -101 });
}

const handleProtocol = provider.callback();

async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  if (request.url === '/v1/user/unlink') return handleUnlink(request, response);
  if (request.url === '/linked-accounts') return sendJson(response, 200, [...linkedAccounts]);
  if (request.url?.startsWith('/interaction/')) return handleLogin(request, response);
  return handleProtocol(request, response);
}

server.on('request', (request, response) => {
  handleRequest(request, response).catch((error) => response.writeHead(400).end(String(error)));
});

console.log(
  JSON.stringify({
    kakao_issuer: issuer,
    kakao_api_url: issuer,
    kakao_admin_key: adminKey,
    kakao_client_id: client.client_id,
    kakao_client_secret: client.client_secret,
  }),
);
process.stdin.on('close', () => process.exit()).resume();
