import { formatEmail } from '@tallystar/domain';
import { selectSessionUser } from '../../redux/session/sessionSlice';
import { useAppSelector } from '../common/storeHooks';

/** The login's email for display. It is known offline and without a profile. Empty while signed out. */
export function useUserEmail(): string {
  return formatEmail(useAppSelector(selectSessionUser)?.email ?? '');
}
