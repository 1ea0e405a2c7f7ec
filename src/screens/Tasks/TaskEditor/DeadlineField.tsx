import {
  getDailySeriesStart,
  hasDeadlinePassed,
  listDeadlineShortcuts,
  type DeadlineShortcut,
} from '@tallystar/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { DateSheet } from '../../../components/forms/DateSheet/DateSheet';
import { OptionalValueRow } from '../../../components/forms/Editor/OptionalValueRow';
import { formatDayAndTime } from '../../../format';
import type { TaskFormApi } from './taskFormValues';
import type { ScheduleFields } from './useScheduleFields';

interface DeadlineFieldProps {
  form: TaskFormApi;
  schedule: ScheduleFields;
  now: number;
}

const SHORTCUT_LABELS: Record<DeadlineShortcut['name'], string> = {
  tonight: 'Tonight',
  tomorrow: 'Tomorrow',
  weekend: 'Weekend',
};

export function DeadlineField({ form, schedule, now }: DeadlineFieldProps): ReactElement {
  const { fieldState } = useController({ control: form.control, name: 'deadline' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { deadline, recurrence, isNewSeries, setDeadline } = schedule;
  const isDailyStart = isNewSeries && recurrence?.frequency === 'daily' && deadline !== null;
  const shortcuts = listDeadlineShortcuts(now).map(shortcut => ({
    label: SHORTCUT_LABELS[shortcut.name],
    value: shortcut.deadline,
  }));

  return (
    <>
      <OptionalValueRow
        icon={Calendar}
        title="Deadline"
        valueText={deadline === null ? null : formatDayAndTime(deadline, now)}
        emptyText="None"
        tone={hasDeadlinePassed({ deadline }, now) ? 'neutral' : 'success'}
        error={fieldState.error?.message}
        onPress={() => setIsSheetVisible(true)}
      />
      <DateSheet
        isVisible={isSheetVisible}
        title="Deadline"
        mode="datetime"
        value={deadline}
        shortcuts={isDailyStart ? [] : shortcuts}
        resolveTime={
          isDailyStart ? time => getDailySeriesStart(deadline, time, Date.now()) : undefined
        }
        onConfirm={setDeadline}
        onClear={() => setDeadline(null)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
