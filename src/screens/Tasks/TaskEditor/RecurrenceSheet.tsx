import {
  getFirstSeriesDeadline,
  MAX_RECURRENCE_INTERVAL,
  type Recurrence,
} from '@tallystar/domain';
import type { ReactElement } from 'react';
import { NumberStepper } from '../../../components/forms/NumberStepper/NumberStepper';
import { BottomSheet } from '../../../components/ui/BottomSheet/BottomSheet';
import { Button } from '../../../components/ui/Button/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow/ButtonRow';
import { ChipGroup, type ChipOption } from '../../../components/ui/ChipGroup/ChipGroup';
import { FieldMessage } from '../../../components/ui/FieldMessage/FieldMessage';
import { describeRecurrence, formatInlineDayAndTime } from '../../../format';
import { getDeviceTimeZone } from './taskFormValues';
import { useRecurrenceDraft, type RecurrenceDraftOptions } from './useRecurrenceDraft';
import { WeekdayPicker } from './WeekdayPicker';

interface RecurrenceSheetProps extends RecurrenceDraftOptions {
  /** A series needs a deadline, so it receives one even when the task had none. */
  onConfirm: (recurrence: Recurrence, deadline: number) => void;
  onClear: () => void;
  /** Also called just before `onConfirm` and `onClear`. */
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
    : `${timing} It follows the clock in ${timeZone.replaceAll('_', ' ')}.`;
}

/** It is open for as long as it is mounted. */
export function RecurrenceSheet({
  onConfirm,
  onClear,
  onClose,
  ...options
}: RecurrenceSheetProps): ReactElement {
  const { recurrence, deadline, timeZone, now } = options;
  const { draft, updateDraft, result, getError } = useRecurrenceDraft(options);
  const schedule = result && {
    recurrence: result,
    deadline: deadline ?? getFirstSeriesDeadline(result, now),
  };

  function confirmSchedule(): void {
    if (schedule) {
      onClose();
      onConfirm(schedule.recurrence, schedule.deadline);
    }
  }

  function clearRecurrence(): void {
    onClose();
    onClear();
  }

  return (
    <BottomSheet
      isVisible
      title="Repeat"
      subtitle={
        schedule ? describeSchedule(schedule.recurrence, schedule.deadline, now) : undefined
      }
      onClose={onClose}
      footer={
        <ButtonRow isLastWide>
          {recurrence && <Button variant="outline" label="Turn off" onPress={clearRecurrence} />}
          <Button label="Done" disabled={!schedule} onPress={confirmSchedule} />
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
