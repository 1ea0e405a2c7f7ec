import { spawnSync } from 'node:child_process';

interface ProcessOptions {
  cwd?: string;
  /** Added to the current environment. */
  env?: Record<string, string>;
}

/** Returns stdout. A non-zero exit code throws with the output of both streams. */
export function runProcess(command: string, args: string[], options: ProcessOptions = {}): string {
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    cwd: options.cwd,
    env: { ...process.env, ...options.env },
    encoding: 'utf8',
  });
  if (error) throw error;
  if (status !== 0) {
    throw new Error(`"${command} ${args.join(' ')}" exited with ${status}\n${stdout}${stderr}`);
  }
  return stdout;
}
