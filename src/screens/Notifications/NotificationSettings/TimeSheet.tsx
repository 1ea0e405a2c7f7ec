import { getMinuteOfDay, setMinuteOfDay } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { BottomSheet } from '../../../components/ui/BottomSheet/BottomSheet';
import { Button } from '../../../components/ui/Button/Button';
import { FieldMessage } from '../../../components/ui/FieldMessage/FieldMessage';
import { useServices } from '../../../hooks/common/useServices';
import { useAppTheme } from '../../../theme';

/** Its values are minutes after midnight. */
interface TimeSheetProps {
  title: string;
  value: number;
  /** The other end of the range, which cannot be chosen. */
  excludedValue: number;
  onConfirm: (value: number) => void;
  onClose: () => void;
}

export function TimeSheet({
  title,
  value,
  excludedValue,
  onConfirm,
  onClose,
}: TimeSheetProps): ReactElement {
  const { DatePicker } = useServices();
  const { colors, colorScheme } = useAppTheme();
  const [pickedTime, setPickedTime] = useState(() => setMinuteOfDay(Date.now(), value));
  const pickedValue = getMinuteOfDay(pickedTime);
  const isExcluded = pickedValue === excludedValue;

  function confirmSelection(): void {
    onClose();
    onConfirm(pickedValue);
  }

  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onClose}
      footer={
        <>
          <FieldMessage error={isExcluded ? 'Choose different start and end times.' : null} />
          <Button label="Done" disabled={isExcluded} onPress={confirmSelection} />
        </>
      }
    >
      <DatePicker
        mode="time"
        value={pickedTime}
        accessibilityLabel={title}
        accentColor={colors.primary}
        isDark={colorScheme === 'dark'}
        onChange={setPickedTime}
      />
    </BottomSheet>
  );
}
