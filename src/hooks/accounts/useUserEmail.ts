import { selectSessionUser } from '../../redux/session/sessionSlice';
import { useAppSelector } from '../common/storeHooks';

/** The email of the login, which is known offline and without a profile. Empty while signed out. */
export function useUserEmail(): string {
  return useAppSelector(selectSessionUser)?.email ?? '';
}
