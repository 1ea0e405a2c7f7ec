import type { SignOut } from '../../redux/device/deviceState';
import { useAccountActions } from './useAccountActions';

export function useSignOut(): SignOut {
  return useAccountActions().signOut;
}
