import type { Functions } from 'firebase/functions';
import { createClientId } from '../common/createClientId';
import { callFunction } from './callFunction';
import type { CommandService } from './CommandService';

/** The SDK sends undefined as null, and null tells an edit command to clear the field. */
function omitUndefinedFields(input: object): unknown {
  return JSON.parse(JSON.stringify(input));
}

export function createCommandService(functions: Functions): CommandService {
  return {
    runCommand: (name, input, requestId = createClientId()) =>
      callFunction(functions, 'runCommand', { name, requestId, input: omitUndefinedFields(input) }),
  };
}
