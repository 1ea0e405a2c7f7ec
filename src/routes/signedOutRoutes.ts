import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** `email` carries what the user has typed to the next screen. */
export type SignedOutParams = {
  Welcome: undefined;
  SignIn: { email: string } | undefined;
  SignUp: { email: string };
  ForgotPassword: { email: string };
  CheckEmail: { email: string; purpose: 'signIn' | 'resetPassword' };
  EnterCode: undefined;
  SignInLink: { type: 'signIn' | 'pairing'; code: string; expectedEmail?: string };
  KeepPassword: { email: string; code: string };
  ResetPassword: { email: string; code: string };
};

export type SignedOutScreenProps<Name extends keyof SignedOutParams> = NativeStackScreenProps<
  SignedOutParams,
  Name
>;
