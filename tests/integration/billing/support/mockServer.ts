import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout } from 'node:timers/promises';

/**
 * An HTTP server on an ephemeral loopback port, for the tests of one file. `handleRequest` returns
 * `{ status, body }`. Set `forcedReply` to such a reply, 'disconnect' or 'hang' to simulate a fault,
 * and `delayMs` for a late reply.
 */
export function createMockServer(handleRequest) {
  const mockServer = { url: '', forcedReply: null, delayMs: 0, requestCount: 0 };
  const server = createServer(async (request, response) => {
    mockServer.requestCount += 1;
    const reply = mockServer.forcedReply ?? handleRequest(request);
    await setTimeout(mockServer.delayMs);
    if (reply === 'hang') {
      return;
    }
    if (reply === 'disconnect') {
      request.destroy();
      return;
    }
    response.writeHead(reply.status, { 'Content-Type': 'application/json', Connection: 'close' });
    response.end(JSON.stringify(reply.body));
  });

  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    mockServer.url = `http://127.0.0.1:${server.address().port}`;
  });
  beforeEach(() => {
    Object.assign(mockServer, { forcedReply: null, delayMs: 0, requestCount: 0 });
  });
  afterAll(() => server.close().closeAllConnections());

  return mockServer;
}
