import { once } from 'node:events';
import { mkdirSync, openSync, readFileSync } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';
import waitOn from 'wait-on';
import { DEV_HOST } from '../emulatorConfig';
import { assertInstalled, type Prerequisite } from './prerequisites';
import { runProcess, stopProcesses } from './processes';

const LOG_DIRECTORY = 'build/logs';
const LOG_EXCERPT_LINE_COUNT = 20;
const START_TIMEOUT_MS = 300_000;

export interface Server {
  name: string;
  command: string;
  environment?: Record<string, string>;
  prerequisites?: Prerequisite[];
  ports?: number[];
  /** Runs to completion before any server starts. */
  buildCommand?: string;
  /** A wait-on resource. An HTTP resource is ready with any status but 404. */
  readyResource?: string;
  /** By default the output goes to a log file. */
  isOutputShown?: boolean;
}

export function getLogPath({ name }: Server): string {
  return path.join(LOG_DIRECTORY, `${name}.log`);
}

async function isPortInUse(port: number): Promise<boolean> {
  const socket = connect(port, DEV_HOST);
  const [connection] = await Promise.allSettled([once(socket, 'connect')]);
  socket.destroy();
  return connection.status === 'fulfilled';
}

async function assertPortsFree({ name, ports = [] }: Server): Promise<void> {
  for (const port of ports) {
    if (await isPortInUse(port)) {
      throw new Error(
        `Port ${port} (${name}) is in use. Stop any other "npm run dev" or "npm test", or find the process with: lsof -i :${port}`,
      );
    }
  }
}

async function buildServer({ name, buildCommand }: Server): Promise<void> {
  if (buildCommand && (await runProcess(buildCommand)) !== 0) {
    throw new Error(`The build for server=${name} failed`);
  }
}

/** Rejects when the server exits. */
async function runServer(server: Server): Promise<never> {
  const { name, command, environment, isOutputShown } = server;
  const logPath = getLogPath(server);
  const output = isOutputShown ? 'inherit' : openSync(logPath, 'w');
  const exitCode = await runProcess(command, { environment, output });

  const summary = `server=${name} ended with exitCode=${exitCode}`;
  if (isOutputShown) {
    throw new Error(summary);
  }
  const lastLines = readFileSync(logPath, 'utf8').trim().split('\n').slice(-LOG_EXCERPT_LINE_COUNT);
  throw new Error([`${summary}. The end of ${logPath}:`, ...lastLines].join('\n'));
}

async function waitUntilReady({ readyResource }: Server): Promise<void> {
  if (readyResource) {
    await waitOn({
      resources: [readyResource],
      validateStatus: status => status !== 404,
      simultaneous: 1,
      timeout: START_TIMEOUT_MS,
    });
  }
}

/** Starts `servers`, calls `operation` when they are ready, and stops them afterwards. */
export async function runWithServers<Result>(
  servers: Server[],
  operation: () => Promise<Result>,
): Promise<Result> {
  assertInstalled(servers.flatMap(({ prerequisites = [] }) => prerequisites));
  await Promise.all(servers.map(assertPortsFree));
  mkdirSync(LOG_DIRECTORY, { recursive: true });

  try {
    await Promise.all(servers.map(buildServer));
    servers.forEach(({ name }) => console.log(`Starting ${name}`));
    return await Promise.race([
      ...servers.map(runServer),
      Promise.all(servers.map(waitUntilReady)).then(operation),
    ]);
  } finally {
    await stopProcesses();
  }
}
