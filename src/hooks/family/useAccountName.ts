import { useUserEmail } from '../accounts/useUserEmail';
import { useProfile } from '../session/useProfile';

/** The user's name, or their email while the device has no profile. A child has no email. */
export function useAccountName(): string {
  const email = useUserEmail();
  return useProfile().document?.displayName ?? (email || 'Loading…');
}
