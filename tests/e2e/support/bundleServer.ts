import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect } from '@playwright/test';
import { DEV_HOST } from '../../../dev/emulatorConfig';
import { PRODUCTION_BUNDLE_URL } from '../../../dev/scripts/servers';

/**
 * Serves one copy of the preview's bundle. For each page load, Metro would serialize the bundle
 * again, and `route.fulfill` would send it to the browser as Base64.
 */
export async function startBundleServer() {
  const metroResponse = await fetch(PRODUCTION_BUNDLE_URL);
  const bundle = Buffer.from(await metroResponse.arrayBuffer());
  expect(metroResponse.ok, bundle.toString('utf8', 0, 2000)).toBe(true);

  const server = createServer((_request, response) =>
    response.setHeader('Content-Type', 'text/javascript').end(bundle),
  );
  await once(server.listen(0, DEV_HOST), 'listening');
  return server;
}
