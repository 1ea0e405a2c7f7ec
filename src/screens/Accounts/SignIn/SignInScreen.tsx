import { currentPasswordSchema, emailSchema } from '@tallystar/domain';
import Mail from 'lucide-react-native/icons/mail';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import * as z from 'zod/mini';
import {
  CURRENT_PASSWORD_FIELD_PROPS,
  EMAIL_FIELD_PROPS,
  NEXT_KEY_PROPS,
} from '../../../components/accounts/AccountFields/accountFieldProps';
import { SessionEndNotice } from '../../../components/accounts/SessionEndNotice/SessionEndNotice';
import { WelcomeLayout } from '../../../components/accounts/WelcomeLayout/WelcomeLayout';
import { SubmitButton } from '../../../components/forms/SubmitButton/SubmitButton';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Button } from '../../../components/ui/Button/Button';
import { FormTextField } from '../../../components/ui/TextField/FormTextField';
import { useRequestForm } from '../../../hooks/accounts/useRequestForm';
import { useIsOnline } from '../../../hooks/common/useConnectivity';
import { useServices } from '../../../hooks/common/useServices';
import { usePendingCode } from '../../../hooks/links/usePendingCode';
import type { SignedOutScreenProps } from '../../../routes/signedOutRoutes';
import { useStyles } from '../../../theme';
import { buildStyles } from './SignInScreen.styles';

const signInSchema = z.discriminatedUnion('method', [
  z.object({ method: z.literal('password'), email: emailSchema, password: currentPasswordSchema }),
  z.object({ method: z.literal('magicLink'), email: emailSchema, password: z.string() }),
]);

type SignInValues = z.infer<typeof signInSchema>;

export function SignInScreen({ navigation, route }: SignedOutScreenProps<'SignIn'>): ReactElement {
  const styles = useStyles(buildStyles);
  const { auth } = useServices();
  const isOnline = useIsOnline();
  const isInvited = !!usePendingCode('invite').code;
  const isFirstScreen = navigation.getState().routes[0]?.key === route.key;
  const { form, request } = useRequestForm({
    schema: signInSchema,
    defaultValues: { method: 'password', email: '', password: '' },
    async sendRequest({ method, email, password }) {
      if (method === 'password') {
        await auth.signInWithPassword(email, password);
      } else {
        await auth.sendMagicLink(email, 'signIn');
        navigation.navigate('CheckEmail', { email, purpose: 'signIn' });
      }
    },
  });
  const runningMethod = request.isRunning ? form.getValues('method') : null;

  // The user may fix the cause of the error on another screen, as by resetting the password.
  useEffect(
    () => navigation.addListener('blur', request.clearError),
    [navigation, request.clearError],
  );

  useEffect(() => {
    if (route.params) {
      form.setValue('email', route.params.email, { shouldValidate: true });
    }
  }, [form, route.params]);

  function signInWithMethod(method: SignInValues['method']): void {
    if (!request.isRunning) {
      form.setValue('method', method);
      request.submitForm();
    }
  }

  return (
    <WelcomeLayout
      title="Tallystar"
      text={
        isInvited
          ? 'You’re invited to a group.\nSign in or create an account to join.'
          : 'Get things done together.\nEarn stars. Share the reward.'
      }
      onBack={isFirstScreen ? undefined : navigation.goBack}
    >
      <SessionEndNotice />
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        {...NEXT_KEY_PROPS}
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...CURRENT_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        label="Password"
        onSubmitEditing={() => signInWithMethod('password')}
      />
      <View style={styles.alternatives}>
        <Button
          label="I have a code"
          variant="text"
          onPress={() => navigation.navigate('EnterCode')}
        />
        <Button
          label="Forgot password?"
          variant="text"
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
      </View>
      <SubmitButton
        label="Sign in"
        isLoading={runningMethod === 'password'}
        errorMessage={request.errorMessage}
        onPress={() => signInWithMethod('password')}
      />
      <Button
        label="Email me a sign-in link"
        icon={Mail}
        variant="tint"
        isLoading={runningMethod === 'magicLink'}
        disabled={!isOnline}
        onPress={() => signInWithMethod('magicLink')}
      />
      <View style={styles.signUpPrompt}>
        <AppText tone="secondary">New here?</AppText>
        <Button
          label="Create an account"
          variant="text"
          onPress={() => navigation.navigate('SignUp', { email: form.getValues('email') })}
        />
      </View>
    </WelcomeLayout>
  );
}
