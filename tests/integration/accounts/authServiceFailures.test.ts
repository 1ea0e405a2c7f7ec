import { once } from 'node:events';
import { createServer } from 'node:http';
import { DEV_HOST } from '../../../dev/emulatorConfig';
import { createClient, PASSWORD } from './authServiceFixtures';

// Replaces both emulators. It has no request handler, so it never replies.
const server = createServer();

beforeEach(async () => {
  await once(server.listen(0, DEV_HOST), 'listening');
  // The Auth SDK leaves its own timer running after a failed request, which would delay Jest's exit.
  jest.useFakeTimers({ doNotFake: ['nextTick'], advanceTimers: true });
});
afterEach(() => {
  server.removeAllListeners('request').close().closeAllConnections();
});

describe.each([
  ['signInWithPassword', ['sam@example.com', PASSWORD]],
  ['registerWithPassword', ['sam@example.com', PASSWORD]],
  ['sendMagicLink', ['sam@example.com', 'signIn']],
  ['signInWithMagicLink', ['ABCD2345EFGH6789']],
])('%s', (method, parameters) => {
  function callService() {
    const { port } = server.address();
    return createClient({ auth: port, functions: port }).service[method](...parameters);
  }

  it('rejects with UNREACHABLE when every connection drops', async () => {
    server.on('request', request => request.socket.destroy());

    await expect(callService()).rejects.toMatchObject({ code: 'UNREACHABLE' });
  });

  it('rejects with TIMEOUT after 15 seconds without a reply', async () => {
    const result = callService();
    await once(server, 'request');

    jest.advanceTimersByTime(15_000);

    await expect(result).rejects.toMatchObject({ code: 'TIMEOUT' });
  });
});
