import type { Recurrence } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/ui/AppText/AppText';
import { ChipGroup, type ChipOption } from '../../../components/ui/ChipGroup/ChipGroup';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { formatRecurrenceLabel } from '../../../format';
import { RecurrenceSheet } from './RecurrenceSheet';
import type { ScheduleFields } from './useScheduleFields';

type FrequencyPreset = 'once' | 'daily' | 'weekly' | 'custom';

const PRESET_OPTIONS: ChipOption<FrequencyPreset>[] = [
  { value: 'once', label: 'Once' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'custom', label: 'More' },
];

function getPreset(recurrence: Recurrence | null): FrequencyPreset {
  if (recurrence === null) {
    return 'once';
  }
  const { frequency, interval, weekdays } = recurrence;
  return frequency === 'monthly' || interval > 1 || weekdays.length > 1 ? 'custom' : frequency;
}

export function FrequencyField({
  schedule,
  now,
}: {
  schedule: ScheduleFields;
  now: number;
}): ReactElement {
  const { recurrence, setRecurrence, setFrequency } = schedule;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectPreset(preset: FrequencyPreset): void {
    if (preset === 'custom') {
      setIsSheetVisible(true);
    } else if (preset === 'once') {
      setRecurrence(null);
    } else {
      setFrequency(preset);
    }
  }

  return (
    <>
      <SectionTitle variant="overline" title="When" />
      <ChipGroup
        label="When"
        isFilled
        options={PRESET_OPTIONS}
        value={getPreset(recurrence)}
        onChange={selectPreset}
      />
      {recurrence && getPreset(recurrence) !== 'daily' && (
        <AppText variant="caption" tone="secondary">
          {formatRecurrenceLabel(recurrence)}
        </AppText>
      )}
      {isSheetVisible && (
        <RecurrenceSheet schedule={schedule} now={now} onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}
