import { MINUTE_MS } from '@tallystar/domain';
import type { BackgroundScheduler } from '../../../src/services/background/BackgroundScheduler';

const RUN_INTERVAL_MS = 15 * MINUTE_MS;

/** Runs the task while the page is hidden. The dev menu runs it on demand. */
export const browserBackgroundScheduler: BackgroundScheduler = {
  registerTask(runTask) {
    setInterval(() => document.hidden && runTask(), RUN_INTERVAL_MS);
  },
};
