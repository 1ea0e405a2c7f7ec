import { selectSessionUser } from '../../redux/slices/sessionSlice';
import { useAppSelector } from '../storeHooks';

/** The email of the login, which is known offline and without a profile. Empty while signed out. */
export function useUserEmail(): string {
  return useAppSelector(selectSessionUser)?.email ?? '';
}
