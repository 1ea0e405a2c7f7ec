import { useEffect } from 'react';
import { signedInScreensOpened } from '../../redux/onboarding/onboardingSlice';
import { useAppDispatch } from '../common/storeHooks';

/** Records that this device has had an account, after which it starts on Sign-in, not on Welcome. */
export function useSignInRecord(): void {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(signedInScreensOpened()), [dispatch]);
}
