import { once } from 'node:events';
import express from 'express';
import { handleMediaRequest } from '../../../../functions/src/media/handleMediaRequest';
import { auth, backend } from '../../support/testBackend';

let server;

beforeAll(async () => {
  // Cloud Functions also runs Express, and buffers the body into `rawBody` in this way.
  server = express()
    .use(
      express.raw({
        type: '*/*',
        limit: '32mb',
        verify: (request, _response, rawBody) => Object.assign(request, { rawBody }),
      }),
    )
    .use((request, response) => handleMediaRequest(backend, request, response, Date.now()))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterAll(() => {
  server.close();
  server.closeAllConnections();
});

export function getBaseUrl() {
  return `http://127.0.0.1:${server.address().port}`;
}

/** An unsigned ID token, as the Auth emulator issues them. */
export function createIdToken(userId, { lifetimeSeconds = 3600 } = {}) {
  const { projectId } = auth.app.options;
  const nowSeconds = Math.floor(Date.now() / 1000);
  const claims = {
    iss: `https://securetoken.google.com/${projectId}`,
    aud: projectId,
    sub: userId,
    auth_time: nowSeconds,
    exp: nowSeconds + lifetimeSeconds,
  };
  const encodePart = part => Buffer.from(JSON.stringify(part)).toString('base64url');
  return `${encodePart({ alg: 'none', typ: 'JWT' })}.${encodePart(claims)}.`;
}

/** `outcome` is 'OK' or the error code. */
export async function sendRequest(idToken, method, path, body?) {
  const response = await fetch(`${getBaseUrl()}/${path}`, {
    method,
    body,
    headers: {
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
      ...(body && { 'Content-Type': 'image/jpeg' }),
    },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const outcome = response.ok ? 'OK' : JSON.parse(bytes.toString()).error.details.code;
  return { outcome, headers: response.headers, bytes };
}

export async function putPhoto(userId, storageKey, body) {
  return (await sendRequest(createIdToken(userId), 'PUT', storageKey, body)).outcome;
}

export async function deletePhoto(userId, storageKey) {
  return (await sendRequest(createIdToken(userId), 'DELETE', storageKey)).outcome;
}

export function getPhoto(userId, storageKey, size = 'full') {
  return sendRequest(createIdToken(userId), 'GET', `${storageKey}?size=${size}`);
}
