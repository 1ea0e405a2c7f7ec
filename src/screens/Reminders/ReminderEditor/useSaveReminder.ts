import {
  findReminderError,
  throwIfError,
  type Reminder,
  type TargetState,
} from '@tallystar/domain';
import { formatDayAndTime } from '../../../format';
import { useAsyncAction, type AsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useAppDispatch } from '../../../hooks/common/storeHooks';
import { useServices } from '../../../hooks/common/useServices';
import type { NextTrigger } from '../../../redux/reminders/reminderSelectors';
import { waitForScheduling } from '../../../redux/reminders/waitForScheduling';
import { showToast } from '../../../toast/showToast';

function showSchedulingResult(nextTrigger: NextTrigger | undefined): void {
  switch (nextTrigger?.status) {
    case 'set':
      return showToast({
        tone: 'success',
        title: 'Reminder set',
        message: formatDayAndTime(nextTrigger.triggerAt, Date.now()),
      });
    case 'off':
      return showToast({
        tone: 'warning',
        title: 'Reminder saved, but off',
        message: 'Turn it on from the Reminders tab.',
      });
    case 'failed':
      return showToast({
        tone: 'danger',
        title: 'Reminder saved, but not set',
        message: "Your device didn't accept it. Try again from the Reminders tab.",
      });
    case undefined:
      return showToast({ tone: 'success', title: 'Reminder saved' });
  }
}

export function useSaveReminder(): AsyncAction<[reminder: Reminder, state: TargetState], void> {
  const { database } = useServices();
  const dispatch = useAppDispatch();

  return useAsyncAction(
    async (reminder: Reminder, state: TargetState) => {
      throwIfError(findReminderError(reminder, state, Date.now()));
      await database.saveReminder(reminder);
      void dispatch(waitForScheduling(reminder)).then(showSchedulingResult);
    },
    { errorDisplay: 'inline', requiresConnection: true },
  );
}
