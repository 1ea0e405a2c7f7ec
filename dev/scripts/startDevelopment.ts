import { runMigration } from '../../scripts/migration/runMigration';
import { scheduleRoutineJobs } from '../clock/scheduleRoutineJobs';
import { DEV_PROJECT_ID, PREVIEW_URL } from '../emulatorConfig';
import { connectEmulatorBackend } from '../seed/emulatorBackend';
import { seedIfEmpty } from '../seed/seedDemoData';
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from '../seed/testLogins';
import { restoreSessions } from './restoreSessions';
import { runScript } from './runScript';
import { getLogPath, runWithServers, type Server } from './runWithServers';
import { EMULATORS, FUNCTIONS_BUILD_COMMAND, METRO, SMTP_SERVER } from './servers';

const DATA_DIRECTORY = '.emulator-data';

/** Errors, job summaries and the Auth emulator's password reset links. */
const SHOWN_LOG_PATTERN = 'Error|ERROR|Job finished|follow this link';

const SERVERS: Server[] = [
  { ...EMULATORS, command: `${EMULATORS.command} --import ${DATA_DIRECTORY} --export-on-exit` },
  {
    name: 'emulator-log-filter',
    command: `tail -f ${getLogPath(EMULATORS)} | grep --line-buffered -E '${SHOWN_LOG_PATTERN}'`,
    isOutputShown: true,
  },
  {
    name: 'functions-watcher',
    command: `${FUNCTIONS_BUILD_COMMAND} -- --watch=forever`,
    isOutputShown: true,
  },
  { ...SMTP_SERVER, isOutputShown: true },
  { ...METRO, isOutputShown: true },
];

function printInstructions(): void {
  const loginLines = TEST_LOGINS.map(({ email, roles }) => `  ${email.padEnd(18)}${roles}`);
  console.log(`
Tallystar is running: ${PREVIEW_URL}

Test logins, with the password "${TEST_LOGIN_PASSWORD}":
${loginLines.join('\n')}

Sign-in links and errors appear here. The full emulator log is ${getLogPath(EMULATORS)}.
Ctrl-C stops everything and saves the data in ${DATA_DIRECTORY}. Delete that directory to reset it.
`);
}

void runScript(() =>
  runWithServers(SERVERS, async () => {
    const backend = connectEmulatorBackend(DEV_PROJECT_ID);
    await restoreSessions(backend.auth);
    console.log('Checking the format of the saved data');
    await runMigration(backend.database);
    await seedIfEmpty(backend, Date.now());
    printInstructions();
    // Only a signal or a failed server ends the script.
    return scheduleRoutineJobs(backend.database);
  }),
);
