import { once } from 'node:events';
import { createServer } from 'node:http';

/**
 * An HTTP server on an ephemeral loopback port, for the tests of one file. `handleRequest` returns
 * `{ status, body }`. Set `forcedReply` to such a reply, or to 'disconnect', to simulate a fault.
 */
export function createMockServer(handleRequest) {
  const mockServer = { url: '', forcedReply: null, requestCount: 0 };
  const server = createServer((request, response) => {
    mockServer.requestCount += 1;
    const reply = mockServer.forcedReply ?? handleRequest(request);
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
    Object.assign(mockServer, { forcedReply: null, requestCount: 0 });
  });
  afterAll(() => once(server.close(), 'close'));

  return mockServer;
}
