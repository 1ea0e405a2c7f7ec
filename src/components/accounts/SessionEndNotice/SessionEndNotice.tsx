import type { ReactElement } from 'react';
import { useAppSelector } from '../../../hooks/common/storeHooks';
import { selectSessionEndReason, type SessionEndReason } from '../../../redux/session/sessionSlice';
import { Notice } from '../../ui/Notice/Notice';

const NOTICES: Record<SessionEndReason, { title: string; text?: string }> = {
  passwordChanged: {
    title: 'Your password was changed',
    text: "So we signed you out. If it wasn't you, tap “Forgot password?”.",
  },
  passwordDisabled: {
    title: 'Your password was turned off',
    text: 'That was done with a link sent to your email. Sign in with a new link.',
  },
  accountDeleted: { title: 'Your account has been deleted' },
  loginExpired: {
    title: 'You were signed out',
    text: 'This happens when your password is changed or your account is deleted.',
  },
};

/** Says why the previous session ended, unless its user signed out. */
export function SessionEndNotice(): ReactElement | null {
  const endReason = useAppSelector(selectSessionEndReason);
  return endReason && <Notice {...NOTICES[endReason]} />;
}
