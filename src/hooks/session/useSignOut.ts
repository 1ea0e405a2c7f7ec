import { createContext, useContext } from 'react';

export const SignOutContext = createContext<(() => Promise<void>) | null>(null);

/** Signs out, and erases the user's cache, queue and images from the device. */
export function useSignOut(): () => Promise<void> {
  const signOut = useContext(SignOutContext);
  if (!signOut) {
    throw new Error('useSignOut requires a SignOutContext ancestor');
  }
  return signOut;
}
