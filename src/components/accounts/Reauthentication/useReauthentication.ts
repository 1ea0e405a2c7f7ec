import {
  confirmPasswordSchema,
  enterMagicLinkSchema,
  formatCode,
  hasErrorCode,
} from '@tallystar/domain';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { createSchemaResolver } from '../../../forms/createSchemaResolver';
import { useHasKnownPassword } from '../../../hooks/accounts/useHasKnownPassword';
import { useSignInLinkHandler } from '../../../hooks/accounts/useSignInLinkHandler';
import { useUserEmail } from '../../../hooks/accounts/useUserEmail';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useServices } from '../../../hooks/common/useServices';
import { handlePasswordError } from '../AccountFields/handlePasswordError';

/**
 * In `confirmed`, a retry sends no credential: a code works only once, and a deleted login has no
 * password left to check.
 */
type ReauthenticationStep = 'password' | 'linkRequest' | 'code' | 'confirmed';

export interface Reauthentication {
  step: ReauthenticationStep;
  hasKnownPassword: boolean;
  passwordForm: UseFormReturn<{ password: string }>;
  codeForm: UseFormReturn<{ code: string }>;
  isRunning: boolean;
  errorMessage: string | undefined;
  /** Also clears the typed credentials and the error. */
  openStep(step: ReauthenticationStep): void;
  submitStep(): void;
}

/** Runs `action` after a new sign-in by password or link. It accepts a link only while `isActive`. */
export function useReauthentication(
  action: () => Promise<void>,
  isActive: boolean,
): Reauthentication {
  const { auth } = useServices();
  const email = useUserEmail();
  const hasKnownPassword = useHasKnownPassword();
  const [selectedStep, setSelectedStep] = useState<ReauthenticationStep | null>(null);
  const step = selectedStep ?? (hasKnownPassword ? 'password' : 'linkRequest');
  const codeForm = useForm({
    resolver: createSchemaResolver(enterMagicLinkSchema),
    defaultValues: { code: '' },
  });
  const passwordForm = useForm({
    resolver: createSchemaResolver(confirmPasswordSchema),
    defaultValues: { password: '' },
  });
  const request = useAsyncAction((sendRequest: () => Promise<void>) => sendRequest(), {
    errorDisplay: 'inline',
    requiresConnection: true,
  });

  function openStep(nextStep: ReauthenticationStep): void {
    setSelectedStep(nextStep);
    passwordForm.reset();
    codeForm.reset();
    request.clearError();
  }

  async function verifyPassword(password: string): Promise<boolean> {
    try {
      await auth.reauthenticateWithPassword(password);
      return true;
    } catch (error) {
      handlePasswordError(passwordForm, error);
      return false;
    }
  }

  async function runAction(): Promise<void> {
    try {
      await action();
    } catch (error) {
      passwordForm.reset();
      setSelectedStep(hasErrorCode(error, 'RECENT_SIGN_IN_REQUIRED') ? null : 'confirmed');
      throw error;
    }
  }

  const stepRequests: Record<ReauthenticationStep, () => Promise<void>> = {
    password: passwordForm.handleSubmit(async ({ password }) => {
      if (await verifyPassword(password)) {
        await runAction();
      }
    }),
    linkRequest: async () => {
      await auth.sendMagicLink(email, 'signIn');
      openStep('code');
    },
    code: codeForm.handleSubmit(async ({ code }) => {
      await auth.reauthenticateWithMagicLink(code);
      await runAction();
    }),
    confirmed: runAction,
  };

  // A link only fills the field, so that opening an email never runs `action` by itself.
  useSignInLinkHandler(code => {
    openStep('code');
    codeForm.setValue('code', formatCode(code));
  }, isActive);

  return {
    step,
    hasKnownPassword,
    passwordForm,
    codeForm,
    isRunning: request.isRunning,
    errorMessage: request.errorMessage,
    openStep,
    submitStep: () => request.run(stepRequests[step]),
  };
}
