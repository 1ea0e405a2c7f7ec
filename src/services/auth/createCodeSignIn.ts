import type { VerifyMagicLinkResult, VerifyPairingCodeResult } from '@tallystar/domain';
import { signInWithCustomToken, type Auth } from 'firebase/auth';
import type { Functions } from 'firebase/functions';
import { callFunction } from '../backend/callFunction';
import { createClientId } from '../common/createClientId';
import { runRepeatableAuthRequest } from './authErrors';

type CodeSignIn = (
  functionName: 'verifyMagicLink' | 'verifyPairingCode',
  input: { code: string },
) => Promise<void>;

/**
 * The server accepts a used code again under the `requestId` that used it. The id changes only after
 * a sign-in, so the user can also repeat a request that has timed out.
 */
export function createCodeSignIn(auth: Auth, functions: Functions): CodeSignIn {
  let requestId = createClientId();

  return (functionName, input) =>
    runRepeatableAuthRequest(async () => {
      const { customToken } = await callFunction<VerifyMagicLinkResult | VerifyPairingCodeResult>(
        functions,
        functionName,
        { ...input, requestId },
      );
      await signInWithCustomToken(auth, customToken);
      requestId = createClientId();
    });
}
