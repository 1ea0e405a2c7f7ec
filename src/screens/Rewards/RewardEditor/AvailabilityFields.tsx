import { MAX_REWARD_STOCK } from '@tallystar/domain';
import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import Hash from 'lucide-react-native/icons/hash';
import Package from 'lucide-react-native/icons/package';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { DateSheet } from '../../../components/forms/DateSheet/DateSheet';
import { OptionalValueRow } from '../../../components/forms/Editor/OptionalValueRow';
import { NumberStepper } from '../../../components/forms/NumberStepper/NumberStepper';
import type { ChipOption } from '../../../components/ui/ChipGroup/ChipGroup';
import { FieldMessage } from '../../../components/ui/FieldMessage/FieldMessage';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { SwitchRow } from '../../../components/ui/SwitchRow/SwitchRow';
import { formatDayLabel } from '../../../format';
import { useAppTheme, useStyles } from '../../../theme';
import { buildStyles } from './RewardEditor.styles';
import type { RewardFormControl } from './rewardFormValues';

interface AvailabilityFieldsProps {
  control: RewardFormControl;
  now: number;
}

function listExpiryShortcuts(now: number): ChipOption<number>[] {
  return [
    { label: '1 week', value: dayjs(now).add(1, 'week').valueOf() },
    { label: '1 month', value: dayjs(now).add(1, 'month').valueOf() },
    { label: '3 months', value: dayjs(now).add(3, 'month').valueOf() },
  ];
}

/** The expiry date and, for an individual reward, the stock. */
export function AvailabilityFields({ control, now }: AvailabilityFieldsProps): ReactElement {
  const styles = useStyles(buildStyles);
  const { colors, sizes } = useAppTheme();
  const isIndividual = useWatch({ control, name: 'type' }) === 'individual';
  const expiry = useController({ control, name: 'expiresAt' });
  const hasStock = useController({ control, name: 'hasStock', rules: { deps: 'stock' } }).field;
  const stock = useController({ control, name: 'stock' });
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const expiresAt = expiry.field.value;

  return (
    <View style={styles.fieldGroup}>
      <ListCard>
        <OptionalValueRow
          icon={Calendar}
          title="Expiry date"
          valueText={expiresAt === null ? null : formatDayLabel(expiresAt, now)}
          emptyText="None"
          hint={expiresAt === null ? null : 'It lasts until the end of that day.'}
          error={expiry.fieldState.error?.message}
          onPress={() => setIsDateSheetOpen(true)}
        />
        {isIndividual && (
          <SwitchRow
            icon={Package}
            title="Limited stock"
            value={hasStock.value}
            onValueChange={hasStock.onChange}
          />
        )}
        {isIndividual && hasStock.value && (
          <NumberStepper
            label="Stock"
            leading={<Hash size={sizes.icon} color={colors.text} />}
            value={stock.field.value}
            onChange={stock.field.onChange}
            min={0}
            max={MAX_REWARD_STOCK}
          />
        )}
      </ListCard>
      {/* Outside the stepper, since a changed stock is also reported with the switch off. */}
      {isIndividual && <FieldMessage error={stock.fieldState.error?.message} />}
      <DateSheet
        isVisible={isDateSheetOpen}
        title="Expiry date"
        mode="date"
        value={expiresAt}
        shortcuts={listExpiryShortcuts(now)}
        onConfirm={expiry.field.onChange}
        onClear={() => expiry.field.onChange(null)}
        onClose={() => setIsDateSheetOpen(false)}
      />
    </View>
  );
}
