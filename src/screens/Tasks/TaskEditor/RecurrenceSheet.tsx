import { MAX_RECURRENCE_INTERVAL, type Recurrence } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { NumberStepper } from '../../../components/forms/NumberStepper/NumberStepper';
import { BottomSheet } from '../../../components/ui/BottomSheet/BottomSheet';
import { Button } from '../../../components/ui/Button/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow/ButtonRow';
import { ChipGroup, type ChipOption } from '../../../components/ui/ChipGroup/ChipGroup';
import { FieldMessage } from '../../../components/ui/FieldMessage/FieldMessage';
import { describeRecurrence, formatInlineDayAndTime } from '../../../format';
import { formatTimeZone, getDeviceTimeZone } from '../../../format/timeZones';
import { useRecurrenceDraft } from './useRecurrenceDraft';
import type { ScheduleFields } from './useScheduleFields';
import { WeekdayPicker } from './WeekdayPicker';

interface RecurrenceSheetProps {
  schedule: ScheduleFields;
  now: number;
  onClose: () => void;
}

const FREQUENCY_OPTIONS: ChipOption<Recurrence['frequency']>[] = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
];

const INTERVAL_LABELS: Record<Recurrence['frequency'], string> = {
  daily: 'Days apart',
  weekly: 'Weeks apart',
  monthly: 'Months apart',
};

function describeSchedule(recurrence: Recurrence, deadline: number, now: number): string {
  return `Due ${formatInlineDayAndTime(deadline, now)}, then ${describeRecurrence(recurrence)}`;
}

function describeSeriesTiming(timeZone: string): string {
  const timing = 'The next one appears when the deadline passes.';
  return timeZone === getDeviceTimeZone()
    ? timing
    : `${timing} It follows the clock in ${formatTimeZone(timeZone)}.`;
}

/** It is open for as long as it is mounted. */
export function RecurrenceSheet({ schedule, now, onClose }: RecurrenceSheetProps): ReactElement {
  const { recurrence, deadline, timeZone } = schedule;
  const { draft, updateDraft, result, getError } = useRecurrenceDraft({
    recurrence,
    deadline,
    timeZone,
    now,
  });

  function applyRecurrence(nextRecurrence: Recurrence | null): void {
    onClose();
    schedule.setRecurrence(nextRecurrence);
  }

  return (
    <BottomSheet
      isVisible
      title="Repeat"
      subtitle={result ? describeSchedule(result, schedule.getDeadlineFor(result), now) : undefined}
      onClose={onClose}
      footer={
        <ButtonRow isLastWide>
          {recurrence && (
            <Button variant="outline" label="Turn off" onPress={() => applyRecurrence(null)} />
          )}
          <Button label="Done" disabled={!result} onPress={() => applyRecurrence(result)} />
        </ButtonRow>
      }
    >
      <ChipGroup
        label="How often"
        isOutlined
        options={FREQUENCY_OPTIONS}
        value={draft.frequency}
        onChange={frequency => updateDraft({ frequency })}
      />
      <NumberStepper
        label={INTERVAL_LABELS[draft.frequency]}
        value={draft.intervalText}
        onChange={intervalText => updateDraft({ intervalText })}
        min={1}
        max={MAX_RECURRENCE_INTERVAL}
        error={getError('interval')}
      />
      {draft.frequency === 'weekly' && (
        <WeekdayPicker
          weekdays={draft.weekdays}
          onChange={weekdays => updateDraft({ weekdays })}
          error={getError('weekdays')}
        />
      )}
      <FieldMessage hint={describeSeriesTiming(timeZone)} />
    </BottomSheet>
  );
}
