import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, test } from '@playwright/test';

const server = createServer((_request, response) => response.end('reached'));

test.beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
test.afterAll(() => once(server.close(), 'close'));

// Both hosts are aliases of the server above, so a request that is not blocked stays on this machine.
for (const host of ['localhost', '[::ffff:127.0.0.1]']) {
  test(`the browser blocks a request to ${host}`, async ({ page }) => {
    await expect(page.goto(`http://${host}:${server.address().port}/`)).rejects.toThrow(
      'ERR_NAME_NOT_RESOLVED',
    );
  });
}
