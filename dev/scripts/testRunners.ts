import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import type { JSONReport } from '@playwright/test/reporter';
import { runProcess } from './processes';

const REPORT_PATH = path.resolve('build/test-report.json');

/** The workers share one Firestore emulator, so more of them only wait for it. */
const MAX_JEST_WORKERS = 4;

/** Node reads the locale at startup, so jest.config.js cannot set it as it does the time zone. */
const JEST_ENVIRONMENT = { LC_ALL: 'en_US.UTF-8' };

/** The workers use every core, so they collect garbage less often and without extra threads. */
const JEST_COMMAND = 'node --max-semi-space-size=64 --single-threaded-gc node_modules/.bin/jest';

export interface TestCounts {
  passedCount: number;
  failedCount: number;
}

interface JestReport {
  numPassedTests: number;
  numFailedTests: number;
  numRuntimeErrorTestSuites: number;
}

/** `command` writes its report to `REPORT_PATH`. A failure outside any test counts as one. */
async function runTestCommand<Report>(
  command: string,
  countTests: (report: Report) => TestCounts,
  environment?: Record<string, string>,
): Promise<TestCounts> {
  mkdirSync(path.dirname(REPORT_PATH), { recursive: true });
  rmSync(REPORT_PATH, { force: true });
  const exitCode = await runProcess(command, { environment });
  if (!existsSync(REPORT_PATH)) {
    return { passedCount: 0, failedCount: 1 };
  }
  const { passedCount, failedCount } = countTests(JSON.parse(readFileSync(REPORT_PATH, 'utf8')));
  return { passedCount, failedCount: exitCode === 0 ? failedCount : Math.max(failedCount, 1) };
}

export function runJest(projectNames: string[]): Promise<TestCounts> {
  // The extra worker uses the time that the others spend waiting for the emulator's lock timeouts.
  const workerCount = Math.min(availableParallelism() + 1, MAX_JEST_WORKERS);
  return runTestCommand<JestReport>(
    `${JEST_COMMAND} --selectProjects ${projectNames.join(' ')} --maxWorkers ${workerCount} --json --outputFile "${REPORT_PATH}"`,
    report => ({
      passedCount: report.numPassedTests,
      failedCount: report.numFailedTests + report.numRuntimeErrorTestSuites,
    }),
    JEST_ENVIRONMENT,
  );
}

export function runPlaywright(): Promise<TestCounts> {
  return runTestCommand<JSONReport>(
    'playwright test --reporter list,json',
    // Playwright's own summary lists each flaky test by name.
    ({ stats }) => ({ passedCount: stats.expected + stats.flaky, failedCount: stats.unexpected }),
    { PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT_PATH },
  );
}
