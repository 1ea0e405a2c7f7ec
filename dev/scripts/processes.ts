import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

const CONTROL_PIPE_DESCRIPTOR = 3;

interface ProcessOptions {
  environment?: Record<string, string>;
  /** The file descriptor for stdout and stderr. */
  output?: number | 'inherit';
}

const runningProcesses = new Set<ChildProcess>();

/**
 * Runs a shell command and resolves to its exit code.
 *
 * The command has its own process group, which receives one SIGTERM when the control pipe closes:
 * in `stopProcesses`, or when this script ends in any way. The Firebase CLI needs exactly that to
 * export its data. A second signal aborts the export, and a tree kill ends Firestore before it.
 */
export async function runProcess(
  command: string,
  { environment, output = 'inherit' }: ProcessOptions = {},
): Promise<number> {
  const child = spawn(`(read _ <&${CONTROL_PIPE_DESCRIPTOR}; kill 0) & exec ${command}`, {
    shell: true,
    detached: true,
    env: { ...process.env, ...environment },
    stdio: ['ignore', output, output, 'pipe'],
  });
  runningProcesses.add(child);
  const [exitCode, signal] = await once(child, 'exit');
  runningProcesses.delete(child);
  closeControlPipe(child);

  if (signal) {
    throw new Error(`command="${command}" was ended by signal=${signal}`);
  }
  return exitCode;
}

function closeControlPipe(child: ChildProcess): void {
  child.stdio[CONTROL_PIPE_DESCRIPTOR]?.destroy();
}

/** Resolves when every command of `runProcess` has exited. */
export async function stopProcesses(): Promise<void> {
  runningProcesses.forEach(closeControlPipe);
  await Promise.all([...runningProcesses].map(child => once(child, 'exit')));
}
