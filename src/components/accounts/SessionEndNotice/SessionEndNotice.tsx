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
  devicesSignedOut: {
    title: 'This device was signed out',
    text: 'Ask a grown-up in your group for a new code.',
  },
  accountDeleted: { title: 'Your account has been deleted' },
  deviceFull: {
    title: 'This device is full',
    text: 'Sign someone out before you add another person.',
  },
  pinMissing: {
    title: 'You were signed out',
    text: 'On a shared device your account needs a PIN. Sign in again to choose one.',
  },
  loginExpired: {
    title: 'You were signed out',
    text: 'This happens when your password is changed, an admin signs out a child’s devices, or your account is deleted.',
  },
};

/** Says why the previous session ended, unless its user signed out. */
export function SessionEndNotice(): ReactElement | null {
  const endReason = useAppSelector(selectSessionEndReason);
  return endReason && <Notice {...NOTICES[endReason]} />;
}
