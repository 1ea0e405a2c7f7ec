import { AsyncLocalStorage } from 'node:async_hooks';
import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import { createFunctions } from '../../functions/src/createFunctions';
import type { Dependencies } from '../../functions/src/dependencies';
import { advanceClockByDay, readClockOffset } from '../clock/clockOffset';

/** The functions and commands that compare times with Auth's, whose clock cannot be advanced. */
const REAL_TIME_OPERATIONS = new Set([
  'changePassword',
  'createPairingCode',
  'deleteAccount',
  'sendMagicLink',
  'serveDeletionPage',
  'verifyMagicLink',
  'verifyPairingCode',
]);

/** The product's functions at the simulated time, and `advanceDay`, which moves that time. */
export function createDevFunctions(dependencies: Dependencies): Record<string, HttpsFunction> {
  const { database } = dependencies;
  const requestOffset = new AsyncLocalStorage<number>();
  const productFunctions = createFunctions(
    dependencies,
    { billing: [], mail: [] },
    () => Date.now() + (requestOffset.getStore() ?? 0),
  ) as Record<string, HttpsFunction>;

  // A proxy keeps the properties from which the emulator reads the function's trigger.
  function applyClockOffset(functionName: string, handler: HttpsFunction): HttpsFunction {
    return new Proxy(handler, {
      async apply(_handler, _this, [request, response]: Parameters<HttpsFunction>) {
        const operation = functionName === 'runCommand' ? request.body?.data?.name : functionName;
        const offsetMs = REAL_TIME_OPERATIONS.has(operation) ? 0 : await readClockOffset(database);
        return requestOffset.run(offsetMs, handler, request, response);
      },
    });
  }

  return {
    ...Object.fromEntries(
      Object.entries(productFunctions).map(([name, handler]) => [
        name,
        applyClockOffset(name, handler),
      ]),
    ),
    advanceDay: onRequest(async (request, response) => {
      if (request.method !== 'POST') {
        response.sendStatus(405);
        return;
      }
      await advanceClockByDay(database);
      response.sendStatus(204);
    }),
  };
}
