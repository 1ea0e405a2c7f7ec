import type { ReactElement } from 'react';
import { useReminderEntries } from '../../../hooks/reminders/useReminderEntries';
import { NotificationOffer } from './NotificationOffer';

/** Offers the notification permission once the user has a reminder that would need it. */
export function ReminderOffer(): ReactElement | null {
  return useReminderEntries().length > 0 ? (
    <NotificationOffer title="Want a reminder?" reason="Get one before each task is due." />
  ) : null;
}
