import type { AppThunk } from '../store';
import { emailVerificationChecked } from './sessionSlice';

/** Resolves to whether the email of the login is verified. */
export function checkEmailVerification(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    const isVerified = await services.auth.isEmailVerified();
    dispatch(emailVerificationChecked(isVerified));
    return isVerified;
  };
}

export function verifyEmail(code: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.auth.reauthenticateWithMagicLink(code);
    dispatch(emailVerificationChecked(true));
  };
}
