import { selectUserId } from '../../redux/session/sessionSlice';
import { useAppSelector } from './storeHooks';

export function useUserId(): string {
  return useAppSelector(selectUserId);
}
