import { createContext, useContext } from 'react';
import type { SignOut } from '../../redux/sessionManager';

export const SignOutContext = createContext<SignOut | null>(null);

export function useSignOut(): SignOut {
  const signOut = useContext(SignOutContext);
  if (!signOut) {
    throw new Error('useSignOut requires a SignOutContext ancestor');
  }
  return signOut;
}
