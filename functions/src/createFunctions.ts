import { FUNCTIONS_REGION } from '@tallystar/domain';
import { onCall, onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { setGlobalOptions, type GlobalOptions } from 'firebase-functions/options';
import {
  onSchedule,
  type ScheduleFunction,
  type ScheduleOptions,
} from 'firebase-functions/scheduler';
import { changePassword } from './accounts/changePassword';
import { finishAccountDeletions } from './accounts/finishAccountDeletions';
import { serveDeletionPage } from './accounts/serveDeletionPage';
import { refreshEntitlements } from './billing/refreshEntitlements';
import { throwHttpsError } from './callableErrors';
import { limitCommandRate } from './commands/commandRateLimit';
import { executeCommand } from './commands/executeCommand';
import { resolveCommand } from './commands/resolveCommand';
import type { Dependencies } from './dependencies';
import { markMissedEnrollments } from './enrollments/markMissedEnrollments';
import type { JobSummary } from './jobs/processDocuments';
import { auditBalances } from './ledger/auditBalances';
import { serveLinkPage } from './links/serveLinkPage';
import { sendMagicLink } from './magicLinks/sendMagicLink';
import { verifyMagicLink } from './magicLinks/verifyMagicLink';
import { unpairDevice } from './managedMembers/unpairDevice';
import { verifyPairingCode } from './managedMembers/verifyPairingCode';
import { deleteOrphanedPhotos } from './media/deleteOrphanedPhotos';
import { handleMediaRequest } from './media/handleMediaRequest';
import { renderPrivacyPage } from './pages/renderPrivacyPage';
import { sendPage } from './pages/sendPage';
import { getClientAddress } from './rateLimits/getClientAddress';
import { expireRewards } from './rewards/expireRewards';
import { getCaller } from './sessions/caller';
import { carryOverStreaks } from './statistics/carryOverStreaks';
import { closeOverdueTasks } from './tasks/closeOverdueTasks';
import { createTaskOccurrences } from './tasks/createTaskOccurrences';

const JOB_TIMEOUT_SECONDS = 1800;
/** Per function. A higher value can exceed a new project's regional CPU quota. */
const MAX_INSTANCES = 10;

/** Each function can read only the secrets that are bound to it. */
type FunctionSecrets = Record<'billing' | 'mail', GlobalOptions['secrets']>;

export function createFunctions(
  dependencies: Dependencies,
  secrets: FunctionSecrets,
  getNow: () => number = Date.now,
): Record<string, unknown> {
  const { database } = dependencies;
  const executeWithinLimit = limitCommandRate(executeCommand);
  const resolveWithinLimit = limitCommandRate(resolveCommand);
  setGlobalOptions({ region: FUNCTIONS_REGION, memory: '512MiB', maxInstances: MAX_INSTANCES });

  function scheduleJob(
    options: ScheduleOptions,
    runJob: (now: number) => Promise<JobSummary>,
  ): ScheduleFunction {
    return onSchedule(
      { timeZone: 'Etc/UTC', maxInstances: 1, timeoutSeconds: JOB_TIMEOUT_SECONDS, ...options },
      async () => logger.info('Job finished', await runJob(getNow())),
    );
  }

  return {
    runCommand: onCall({ timeoutSeconds: 540, secrets: secrets.billing }, ({ auth, data }) =>
      executeWithinLimit(dependencies, auth && getCaller(auth.token), data, getNow()).catch(
        throwHttpsError,
      ),
    ),
    // A function of its own, so that it answers while `runCommand` is failing.
    resolveCommand: onCall(({ auth, data }) =>
      resolveWithinLimit(dependencies, auth && getCaller(auth.token), data, getNow()).catch(
        throwHttpsError,
      ),
    ),
    sendMagicLink: onCall({ secrets: secrets.mail }, request =>
      sendMagicLink(
        dependencies,
        request.data,
        getClientAddress(request.rawRequest),
        getNow(),
      ).catch(throwHttpsError),
    ),
    verifyMagicLink: onCall(request =>
      verifyMagicLink(
        dependencies,
        request.data,
        getClientAddress(request.rawRequest),
        getNow(),
        request.auth?.uid,
      ).catch(throwHttpsError),
    ),
    verifyPairingCode: onCall(({ data, rawRequest }) =>
      verifyPairingCode(dependencies, data, getClientAddress(rawRequest), getNow()).catch(
        throwHttpsError,
      ),
    ),
    unpairDevice: onCall(({ auth }) =>
      unpairDevice(dependencies, auth && getCaller(auth.token)).catch(throwHttpsError),
    ),
    changePassword: onCall(({ auth, data }) =>
      changePassword(dependencies, auth && getCaller(auth.token), data, getNow()).catch(
        throwHttpsError,
      ),
    ),
    serveLinkPage: onRequest({ memory: '256MiB' }, (request, response) =>
      serveLinkPage(dependencies.readAppIdentity(), request, response),
    ),
    serveDeletionPage: onRequest(
      { timeoutSeconds: 540, secrets: secrets.mail },
      (request, response) => serveDeletionPage(dependencies, request, response, getNow()),
    ),
    servePrivacyPage: onRequest({ memory: '256MiB' }, (_request, response) =>
      sendPage(response, renderPrivacyPage(dependencies.readOperator())),
    ),
    handleMediaRequest: onRequest({ memory: '1GiB', concurrency: 10 }, (request, response) =>
      handleMediaRequest(dependencies, request, response, getNow()),
    ),

    closeOverdueTasks: scheduleJob({ schedule: '*/15 * * * *' }, now =>
      closeOverdueTasks(database, now),
    ),
    createTaskOccurrences: scheduleJob({ schedule: '*/15 * * * *' }, now =>
      createTaskOccurrences(database, now),
    ),
    expireRewards: scheduleJob({ schedule: '0 * * * *' }, now => expireRewards(database, now)),
    markMissedEnrollments: scheduleJob({ schedule: '*/15 * * * *' }, now =>
      markMissedEnrollments(database, now),
    ),
    carryOverStreaks: scheduleJob({ schedule: '*/15 * * * *' }, now =>
      carryOverStreaks(database, now),
    ),
    auditBalances: scheduleJob({ schedule: '0 3 * * *' }, now => auditBalances(database, now)),
    finishAccountDeletions: scheduleJob({ schedule: '30 * * * *' }, now =>
      finishAccountDeletions(dependencies, now),
    ),
    refreshEntitlements: scheduleJob({ schedule: '0 4 * * *', secrets: secrets.billing }, now =>
      refreshEntitlements(dependencies, now),
    ),
    deleteOrphanedPhotos: scheduleJob({ schedule: '0 5 * * *' }, now =>
      deleteOrphanedPhotos(database, now),
    ),
  };
}
