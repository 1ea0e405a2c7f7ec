import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { hasErrorCode } from '@tallystar/domain';
import type { SignedOutParams } from '../../routes/signedOutRoutes';
import { useServices } from '../common/useServices';
import { useSignInActions } from './useSignInFlow';

type SignInCodeType = SignedOutParams['SignInLink']['type'];

/** Signs in with a code, or opens the password step that an emailed code requires first. */
export function useCodeSignIn(
  expectedEmail?: string,
): (type: SignInCodeType, code: string) => Promise<void> {
  const navigation = useNavigation<NativeStackNavigationProp<SignedOutParams>>();
  const { auth } = useServices();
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

  return (type, code) =>
    type === 'pairing' ? auth.signInWithPairingCode(code) : signInOrOpenPasswordStep(code);
}
