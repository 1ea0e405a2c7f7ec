import { randomUUID } from 'node:crypto';
import {
  createKeyedQueue,
  type CommandInput,
  type CommandName,
  type CommandResult,
  type KeyedQueue,
} from '@tallystar/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { executeCommand } from '../../functions/src/commands/executeCommand';
import type { Dependencies } from '../../functions/src/dependencies';
import { createEmulatorDatabase } from '../createEmulatorDatabase';
import { EMULATOR_ENVIRONMENT } from '../emulatorConfig';
import { FAKE_APP_IDENTITY } from '../fakes/fakeAppIdentity';
import { createFakeMailer } from '../fakes/fakeMailer';
import { FAKE_OPERATOR } from '../fakes/fakeOperator';
import { FAKE_PURCHASE_VERIFIERS } from '../fakes/fakePurchaseVerifier';

export interface CommandOptions {
  now?: number;
  requestId?: string;
  authenticatedAt?: number;
  /**
   * Commands that share a queue run as on one function instance. By default each has its own, so
   * the transactions of simultaneous commands collide in Firestore.
   */
  enqueue?: KeyedQueue;
}

export interface EmulatorBackend extends Dependencies {
  /** Calls the real handler in this process, as `userId`. */
  runCommand<Name extends CommandName>(
    userId: string,
    name: Name,
    input: CommandInput<Name>,
    options?: CommandOptions,
  ): Promise<CommandResult<Name>>;
}

/** Connects the seed, the tests and the benchmarks to project `projectId` of the emulators. */
export function connectEmulatorBackend(projectId: string): EmulatorBackend {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const app = initializeApp({ projectId }, randomUUID());
  const dependencies: Dependencies = {
    database: createEmulatorDatabase(app),
    auth: getAuth(app),
    mailer: createFakeMailer(),
    purchaseVerifiers: FAKE_PURCHASE_VERIFIERS,
    readAppIdentity: () => FAKE_APP_IDENTITY,
    readOperator: () => FAKE_OPERATOR,
  };

  return {
    ...dependencies,
    async runCommand(userId, name, input, options = {}) {
      const {
        now = Date.now(),
        requestId = randomUUID(),
        authenticatedAt = now,
        enqueue = createKeyedQueue(),
      } = options;
      const result = await executeCommand(
        { ...dependencies, database: { ...dependencies.database, enqueue } },
        { userId, authenticatedAt },
        { name, requestId, input },
        now,
      );
      return result as CommandResult<typeof name>;
    },
  };
}
