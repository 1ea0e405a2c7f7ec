import { describeError } from '../../errors/errorMessages';
import { selectIsOnline } from '../../redux/session/sessionSlice';
import { useAppSelector } from './storeHooks';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}

/** The text to show beside a command that is disabled offline. Undefined while online. */
export function useOfflineReason(): string | undefined {
  return useIsOnline() ? undefined : describeError({ code: 'OFFLINE' });
}
