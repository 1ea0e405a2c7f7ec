import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { hasErrorCode } from '@tallystar/domain';
import type { SignedOutParams } from '../../routes/signedOutRoutes';
import { useAsyncAction, type AsyncAction } from '../actions/useAsyncAction';
import { useSignInActions } from './useSignInFlow';

/** Signs in with an emailed code, or opens the password step that the code requires first. */
export function useCodeSignIn(expectedEmail?: string): AsyncAction<[code: string], void> {
  const navigation = useNavigation<NativeStackNavigationProp<SignedOutParams>>();
  const { signInWithCode } = useSignInActions();

  async function signInOrOpenPasswordStep(code: string): Promise<void> {
    try {
      await signInWithCode(code, { expectedEmail });
    } catch (error) {
      if (!hasErrorCode(error, 'NEW_PASSWORD_REQUIRED', 'PASSWORD_DECISION_REQUIRED')) {
        throw error;
      }
      const routeName = error.code === 'NEW_PASSWORD_REQUIRED' ? 'ResetPassword' : 'KeepPassword';
      navigation.replace(routeName, { code, email: String(error.details.email) });
    }
  }

  return useAsyncAction(signInOrOpenPasswordStep, {
    errorDisplay: 'inline',
    requiresConnection: true,
  });
}
