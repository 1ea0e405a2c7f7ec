import { hasErrorCode } from '@tallystar/domain';
import type { Functions } from 'firebase/functions';
import { createClientId } from '../common/createClientId';
import { repeatAfterLostReply } from '../common/repeatAfterLostReply';
import { callFunction } from './callFunction';
import type { CommandService } from './CommandService';

/** The SDK sends undefined as null, and null tells an edit command to clear the field. */
function omitUndefinedFields(input: object): unknown {
  return JSON.parse(JSON.stringify(input));
}

export function createCommandService(functions: Functions): CommandService {
  /** The server's clock minus the device's. */
  let clockOffsetMs = 0;

  /** A wrong device clock costs one rejected request, whose `serverTime` corrects the offset. */
  async function callWithDeadline<Result>(request: object, deadline: number): Promise<Result> {
    const sendRequest = (): Promise<Result> =>
      callFunction(functions, 'runCommand', { ...request, deadline: deadline + clockOffsetMs });
    try {
      return await sendRequest();
    } catch (error) {
      if (!hasErrorCode(error, 'COMMAND_EXPIRED') || !error.details.serverTime) {
        throw error;
      }
      clockOffsetMs = Number(error.details.serverTime) - Date.now();
      return sendRequest();
    }
  }

  return {
    runCommand(name, input, requestId, deadline) {
      const request = {
        name,
        requestId: requestId ?? createClientId(),
        input: omitUndefinedFields(input),
      };
      if (requestId === undefined) {
        return repeatAfterLostReply(() => callFunction(functions, 'runCommand', request));
      }
      return deadline === undefined
        ? callFunction(functions, 'runCommand', request)
        : callWithDeadline(request, deadline);
    },
    resolveCommand: requestId => callFunction(functions, 'resolveCommand', { requestId }),
  };
}
