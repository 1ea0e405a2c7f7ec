import { constants } from 'node:os';
import { stopProcesses } from './processes';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Resolves to the shell's conventional exit code for the signal. */
async function waitForStopSignal(): Promise<number> {
  // The listeners stay, because both the terminal and npm send a Ctrl-C.
  const signal = await new Promise<NodeJS.Signals>(resolve =>
    STOP_SIGNALS.forEach(name => process.on(name, resolve)),
  );
  console.log('\nStopping');
  return 128 + constants.signals[signal];
}

/**
 * Exits with the code that `main` resolves to. An error prints its message alone. The script's
 * processes are stopped first, also after a signal.
 */
export async function runScript(main: () => Promise<number>): Promise<never> {
  const exitCode = await Promise.race([waitForStopSignal(), main()]).catch((error: Error) => {
    console.error(error.message);
    return 1;
  });
  await stopProcesses();
  process.exit(exitCode);
}
