import type { TargetType } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { ChipGroup, type ChipOption } from '../../../components/ui/ChipGroup/ChipGroup';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { TextField } from '../../../components/ui/TextField/TextField';
import type { ParsedReminderForm, ReminderFormValues } from './reminderFormSchema';

interface OffsetFieldProps {
  control: Control<ReminderFormValues, unknown, ParsedReminderForm>;
  targetType: TargetType;
}

/** The values are minutes, as the custom field holds them. */
const PRESET_CHIPS: ChipOption<string>[] = [
  { value: '0', label: 'At the time' },
  { value: '60', label: '1 hour' },
  { value: '1440', label: '1 day' },
  { value: '10080', label: '1 week' },
];
const CUSTOM_CHIP = { value: 'custom', label: 'Custom' };

const TITLES: Record<TargetType, string> = {
  taskDeadline: 'Before the deadline',
  taskSeries: 'Before each deadline',
  rewardExpiry: 'Before it expires',
  fulfillment: 'After it was redeemed',
};

export function OffsetField({ control, targetType }: OffsetFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'offsetMinutes' });
  const [wasCustomPressed, setWasCustomPressed] = useState(false);
  const [isCustom, setIsCustom] = useState(
    !PRESET_CHIPS.some(({ value }) => value === field.value),
  );

  function selectChip(value: string): void {
    setIsCustom(value === CUSTOM_CHIP.value);
    if (value === CUSTOM_CHIP.value) {
      setWasCustomPressed(true);
    } else {
      field.onChange(value);
    }
  }

  return (
    <>
      <SectionTitle variant="overline" title={TITLES[targetType]} />
      <ChipGroup
        isGrid
        label={TITLES[targetType]}
        options={[...PRESET_CHIPS, CUSTOM_CHIP]}
        value={isCustom ? CUSTOM_CHIP.value : field.value}
        onChange={selectChip}
      />
      {isCustom && (
        <TextField
          label={targetType === 'fulfillment' ? 'Minutes after' : 'Minutes before'}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
          inputMode="numeric"
          returnKeyType="done"
          autoFocus={wasCustomPressed}
          selectTextOnFocus
        />
      )}
    </>
  );
}
