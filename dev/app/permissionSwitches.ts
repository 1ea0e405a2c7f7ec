import type { CalendarService } from '../../src/services/calendar/CalendarService';
import type {
  NotificationAccess,
  NotificationScheduler,
} from '../../src/services/notifications/NotificationScheduler';
import type { PhotoPicker } from '../../src/services/photoPicker/PhotoPicker';
import { isPermissionDenied } from './devSettings';
import { guardMethods } from './guardMethods';

export function guardPhotoPicker(photoPicker: PhotoPicker): PhotoPicker {
  return {
    ...photoPicker,
    pickPhoto: async source =>
      isPermissionDenied(source) ? { status: 'permissionDenied' } : photoPicker.pickPhoto(source),
  };
}

export function guardScheduler(scheduler: NotificationScheduler): NotificationScheduler {
  async function getAccess(): Promise<NotificationAccess> {
    const access = await scheduler.getAccess();
    return isPermissionDenied('notifications') ? { ...access, isGranted: false } : access;
  }

  return {
    ...scheduler,
    getAccess,
    requestAccess: () =>
      isPermissionDenied('notifications') ? getAccess() : scheduler.requestAccess(),
  };
}

export function guardCalendar({
  getPermission,
  requestPermission,
  ...eventMethods
}: CalendarService): CalendarService {
  return {
    getPermission: async () => (isPermissionDenied('calendar') ? 'denied' : getPermission()),
    requestPermission: async () => !isPermissionDenied('calendar') && requestPermission(),
    ...guardMethods(eventMethods, () => {
      if (isPermissionDenied('calendar')) {
        throw new Error('The calendar permission is denied');
      }
    }),
  };
}
