import type { LocalNotification } from '../../services/notifications/NotificationScheduler';
import type { RootState } from '../store';
import { selectProfile } from './reminderSelectors';
import { selectDeviceAccount } from './reminderStatusSlice';

const LOCKED_CONTENT = { title: 'Tallystar', body: 'Open the app to see this.' };

/** Names the account on a shared device, and hides the content of a locked one. Idempotent. */
export function applyDeviceAccount<Content extends Omit<LocalNotification, 'accountName'>>(
  state: RootState,
  notification: Content,
): Content & LocalNotification {
  const { accountCount, isLocked } = selectDeviceAccount(state);
  const { displayName = null } = selectProfile(state) ?? {};
  return {
    ...notification,
    ...(isLocked && LOCKED_CONTENT),
    accountName: accountCount > 1 ? displayName : null,
  };
}
