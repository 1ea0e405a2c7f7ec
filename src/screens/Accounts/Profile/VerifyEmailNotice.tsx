import { enterMagicLinkSchema } from '@tallystar/domain';
import Mail from 'lucide-react-native/icons/mail';
import { useEffect, useState, type ReactElement } from 'react';
import { CODE_FIELD_PROPS } from '../../../components/accounts/AccountFields/accountFieldProps';
import { ResendLinkButton } from '../../../components/accounts/ResendLinkButton/ResendLinkButton';
import { CommandConfirmSheet } from '../../../components/forms/CommandConfirmSheet/CommandConfirmSheet';
import { Notice } from '../../../components/ui/Notice/Notice';
import { FormTextField } from '../../../components/ui/TextField/FormTextField';
import { useRequestForm } from '../../../hooks/accounts/useRequestForm';
import { useUserEmail } from '../../../hooks/accounts/useUserEmail';
import { useAppDispatch, useAppSelector } from '../../../hooks/common/storeHooks';
import { useServices } from '../../../hooks/common/useServices';
import { checkEmailVerification, verifyEmail } from '../../../redux/session/emailVerification';
import { selectIsEmailUnverified } from '../../../redux/session/sessionSlice';
import { reportFailures } from '../../../services/errorReporter/reportFailures';
import { useStyles } from '../../../theme';
import { showToast } from '../../../toast/showToast';
import { buildStyles } from './ProfileScreen.styles';

/** Renders nothing once the email is verified. */
export function VerifyEmailNotice(): ReactElement | null {
  const styles = useStyles(buildStyles);
  const dispatch = useAppDispatch();
  const { errorReporter } = useServices();
  const email = useUserEmail();
  const isEmailUnverified = useAppSelector(selectIsEmailUnverified);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { form, request } = useRequestForm({
    schema: enterMagicLinkSchema,
    defaultValues: { code: '' },
    async sendRequest({ code }) {
      await dispatch(verifyEmail(code));
      showToast({ tone: 'success', title: 'Email confirmed' });
    },
  });

  useEffect(() => {
    void reportFailures(errorReporter, 'checkEmailVerification', [
      dispatch(checkEmailVerification()),
    ]);
  }, [dispatch, errorReporter]);

  function clearAttempt(): void {
    form.reset();
    request.clearError();
  }

  if (!isEmailUnverified || !email) {
    return null;
  }
  return (
    <>
      <Notice
        icon={Mail}
        title="Confirm your email"
        text="Then you know you can always get back into your account."
        action={{ label: 'Enter the code', onPress: () => setIsSheetVisible(true) }}
        style={styles.notice}
      />
      {isSheetVisible && (
        <CommandConfirmSheet
          title="Confirm your email"
          message={`Enter the code we emailed to ${email}. No recent email? Ask for a new link.`}
          confirmLabel="Confirm"
          command={request}
          onConfirm={request.submitForm}
          onClose={() => setIsSheetVisible(false)}
        >
          <FormTextField
            {...CODE_FIELD_PROPS}
            control={form.control}
            name="code"
            onSubmitEditing={request.submitForm}
          />
          <ResendLinkButton email={email} purpose="verifyEmail" onSent={clearAttempt} />
        </CommandConfirmSheet>
      )}
    </>
  );
}
