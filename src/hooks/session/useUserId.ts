import { selectUserId } from '../../redux/slices/sessionSlice';
import { useAppSelector } from '../storeHooks';

export function useUserId(): string {
  return useAppSelector(selectUserId);
}
