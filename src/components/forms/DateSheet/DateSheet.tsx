import { getDefaultDeadline, getEndOfLocalDay } from '@tallystar/domain';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { formatDayAndTime, formatDayLabel } from '../../../format';
import { useServices } from '../../../hooks/common/useServices';
import type { DatePickerProps } from '../../../services/datePicker/DatePicker';
import { useAppTheme } from '../../../theme';
import { BottomSheet } from '../../ui/BottomSheet/BottomSheet';
import { Button } from '../../ui/Button/Button';
import { ButtonRow } from '../../ui/ButtonRow/ButtonRow';
import { ChipGroup, type ChipOption } from '../../ui/ChipGroup/ChipGroup';
import { FieldMessage } from '../../ui/FieldMessage/FieldMessage';

interface DateSheetProps {
  isVisible: boolean;
  title: string;
  mode: Exclude<DatePickerProps['mode'], 'time'>;
  /** When it is null or has passed, the sheet starts at tomorrow evening. */
  value: number | null;
  shortcuts?: ChipOption<number>[];
  /** Maps the picker's time to the one that the sheet shows and confirms. */
  resolveTime?: (pickedTime: number) => number;
  /** Receives a future time: a whole minute, or in `date` mode the end of the chosen day. */
  onConfirm: (value: number) => void;
  /** Adds a Remove button while `value` is set. */
  onClear?: () => void;
  /** Also called just before `onConfirm` and `onClear`. */
  onClose: () => void;
}

const MODES = {
  date: {
    normalizeTime: getEndOfLocalDay,
    formatTime: formatDayLabel,
    pastTimeMessage: 'Choose a date that has not passed.',
  },
  datetime: {
    normalizeTime: (time: number): number => dayjs(time).startOf('minute').valueOf(),
    formatTime: formatDayAndTime,
    pastTimeMessage: 'Choose a time that has not passed.',
  },
};

/** Picks a future date. Each opening starts again from `value`. */
export function DateSheet({ isVisible, ...sheetProps }: DateSheetProps): ReactElement | null {
  return isVisible ? <VisibleDateSheet {...sheetProps} /> : null;
}

function VisibleDateSheet({
  title,
  mode,
  value,
  shortcuts = [],
  resolveTime,
  onConfirm,
  onClear,
  onClose,
}: Omit<DateSheetProps, 'isVisible'>): ReactElement {
  const { DatePicker } = useServices();
  const { colors, colorScheme } = useAppTheme();
  const { normalizeTime, formatTime, pastTimeMessage } = MODES[mode];
  const [openedAt] = useState(Date.now);
  const [pickedTime, setPickedTime] = useState(
    value !== null && value > openedAt ? value : normalizeTime(getDefaultDeadline(openedAt)),
  );
  const selectedTime = resolveTime?.(pickedTime) ?? pickedTime;
  const [error, setError] = useState<string | null>(null);
  // Two shortcuts can coincide, as Tomorrow and Weekend do on a Saturday.
  const shortcutOptions = shortcuts
    .map(shortcut => ({ ...shortcut, value: normalizeTime(shortcut.value) }))
    .filter(
      (option, index, options) =>
        options.findIndex(other => other.value === option.value) === index,
    );

  function selectTime(time: number): void {
    setPickedTime(normalizeTime(time));
    setError(null);
  }

  function confirmSelection(): void {
    if (selectedTime <= Date.now()) {
      setError(pastTimeMessage);
      return;
    }
    onClose();
    onConfirm(selectedTime);
  }

  function clearValue(): void {
    onClose();
    onClear?.();
  }

  return (
    <BottomSheet
      isVisible
      title={title}
      subtitle={formatTime(selectedTime, openedAt)}
      onClose={onClose}
      footer={
        <>
          <FieldMessage error={error} />
          <ButtonRow isLastWide>
            {onClear && value !== null && (
              <Button variant="outline" label="Remove" onPress={clearValue} />
            )}
            <Button label="Done" onPress={confirmSelection} />
          </ButtonRow>
        </>
      }
    >
      {shortcuts.length > 0 && (
        <ChipGroup
          label="Shortcuts"
          isOutlined
          options={shortcutOptions}
          value={selectedTime}
          onChange={selectTime}
        />
      )}
      <DatePicker
        mode={mode}
        value={pickedTime}
        // `resolveTime` can move a clock time that has passed today to a later day.
        minimum={resolveTime ? dayjs(openedAt).startOf('day').valueOf() : openedAt}
        accessibilityLabel={title}
        accentColor={colors.primary}
        isDark={colorScheme === 'dark'}
        onChange={selectTime}
      />
    </BottomSheet>
  );
}
