import { MINUTE_MS } from '@tallystar/domain';
import type { BackgroundScheduler } from '../../../src/services/background/BackgroundScheduler';
import { getDevSettings } from '../../app/devSettings';

const RUN_INTERVAL_MS = 15 * MINUTE_MS;

/** `AppState` reads this property, so a run with the "App closed" switch on is a headless one. */
function overrideVisibilityState(): void {
  Object.defineProperty(document, 'visibilityState', {
    configurable: true,
    get: () => (document.hidden || getDevSettings().isAppClosed ? 'hidden' : 'visible'),
  });
}

/** Runs the task while the page is hidden. The dev menu runs it on demand. */
export const browserBackgroundScheduler: BackgroundScheduler = {
  registerTask(runTask) {
    overrideVisibilityState();
    setInterval(() => document.hidden && runTask(), RUN_INTERVAL_MS);
  },
};
