import { hasErrorCode } from '@tallystar/domain';
import { checkEmailVerification, verifyEmail } from '../../redux/session/emailVerification';
import { showToast } from '../../toast/showToast';
import { useAsyncAction, type AsyncAction } from '../actions/useAsyncAction';
import { useAppDispatch } from '../common/storeHooks';
import { useIsManaged } from '../common/useIsManaged';
import { useUserEmail } from './useUserEmail';

/** Handles a link opened while signed in. It can verify the email, but never switches accounts. */
export function useVerificationLink(): AsyncAction<[code: string], void> {
  const dispatch = useAppDispatch();
  const email = useUserEmail();
  const isManaged = useIsManaged();

  function announceCurrentAccount(): void {
    showToast({
      tone: 'warning',
      title: isManaged ? 'That link is for someone else' : `You're already signed in as ${email}`,
      message:
        'To use another account, tap your avatar, then “Add someone”, and open the link again.',
    });
  }

  return useAsyncAction(async code => {
    if (isManaged || (await dispatch(checkEmailVerification()))) {
      return announceCurrentAccount();
    }
    try {
      await dispatch(verifyEmail(code));
      showToast({ tone: 'success', title: 'Email confirmed' });
    } catch (error) {
      if (!hasErrorCode(error, 'MAGIC_LINK_OTHER_ACCOUNT')) {
        throw error;
      }
      announceCurrentAccount();
    }
  });
}
