import { selectSessionUser } from '../../redux/session/sessionSlice';
import { isManagedUser } from '../../services/auth/AuthService';
import { useAppSelector } from './storeHooks';

/** True for a child, who sees no plans, external links or controls that need an own account. */
export function useIsManaged(): boolean {
  return isManagedUser(useAppSelector(selectSessionUser));
}
