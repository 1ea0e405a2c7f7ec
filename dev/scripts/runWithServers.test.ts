import { once } from 'node:events';
import { createServer } from 'node:net';
import { DEV_HOST } from '../emulatorConfig';
import { runWithServers } from './runWithServers';

async function listenOnFreePort() {
  const listener = createServer().listen(0, DEV_HOST);
  await once(listener, 'listening');
  return { listener, port: listener.address().port };
}

async function buildHttpServer() {
  const { listener, port } = await listenOnFreePort();
  await once(listener.close(), 'close');
  const script = `http.createServer((_, response) => response.end()).listen(${port}, '${DEV_HOST}')`;
  return {
    name: 'test-http',
    command: `node --eval "${script}"`,
    ports: [port],
    readyResource: `http://${DEV_HOST}:${port}`,
  };
}

describe('runWithServers', () => {
  beforeEach(() => jest.spyOn(console, 'log').mockImplementation());

  it('calls the operation when the server is ready', async () => {
    const server = await buildHttpServer();

    const response = await runWithServers([server], () => fetch(server.readyResource));

    expect(response.status).toBe(200);
  });

  it('stops the server when the operation fails', async () => {
    const server = await buildHttpServer();

    const result = runWithServers([server], () => Promise.reject(new Error('Operation failed')));

    await expect(result).rejects.toThrow('Operation failed');
    await expect(fetch(server.readyResource)).rejects.toThrow('fetch failed');
  });

  it('reports the exit code and output of a server that ends', async () => {
    const server = { name: 'test-exit', command: `sh -c 'echo Invalid rules; exit 3'` };

    const result = runWithServers([server], () => new Promise(() => {}));

    await expect(result).rejects.toThrow(/exitCode=3.*\nInvalid rules/);
  });

  it('names a port that is in use', async () => {
    const { listener, port } = await listenOnFreePort();

    const result = runWithServers([{ name: 'metro', command: 'true', ports: [port] }], jest.fn());

    await expect(result).rejects.toThrow(`Port ${port} (metro) is in use`);
    listener.close();
  });

  it('lists every missing prerequisite in one message', async () => {
    const prerequisites = [
      { isInstalled: () => false, missingMessage: 'No Java.' },
      { isInstalled: () => true, missingMessage: 'No Node.' },
      { isInstalled: () => false, missingMessage: 'No CLI.' },
    ];

    const result = runWithServers([{ name: 'test', command: 'true', prerequisites }], jest.fn());

    await expect(result).rejects.toThrow('No Java.\nNo CLI.');
  });
});
