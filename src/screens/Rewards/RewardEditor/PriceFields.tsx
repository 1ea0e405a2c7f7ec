import { MAX_REWARD_COST } from '@tallystar/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { NumberStepper } from '../../../components/forms/NumberStepper/NumberStepper';
import { Button } from '../../../components/ui/Button/Button';
import { FieldMessage } from '../../../components/ui/FieldMessage/FieldMessage';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { StarIcon } from '../../../components/ui/StarIcon/StarIcon';
import { SwitchRow } from '../../../components/ui/SwitchRow/SwitchRow';
import { FormTextField } from '../../../components/ui/TextField/FormTextField';
import { useStyles } from '../../../theme';
import { CurrencySheet } from './CurrencySheet';
import { buildStyles } from './RewardEditor.styles';
import type { RewardFormControl } from './rewardFormValues';

interface PriceFieldsProps {
  control: RewardFormControl;
  lockMessage: string | undefined;
}

const COST_STEP = 5;

/** The cost and the cash amount, which a first contribution locks together. */
export function PriceFields({ control, lockMessage }: PriceFieldsProps): ReactElement {
  const styles = useStyles(buildStyles);
  const cost = useController({ control, name: 'cost' });
  const isCash = useController({ control, name: 'isCash', rules: { deps: 'cashAmount' } }).field;
  const currency = useController({ control, name: 'currency' }).field;
  const [isCurrencySheetOpen, setIsCurrencySheetOpen] = useState(false);
  const isLocked = !!lockMessage;

  return (
    <View style={styles.fieldGroup}>
      <ListCard>
        <NumberStepper
          label="Cost"
          leading={<StarIcon />}
          value={cost.field.value}
          onChange={cost.field.onChange}
          min={1}
          max={MAX_REWARD_COST}
          step={COST_STEP}
          error={cost.fieldState.error?.message}
          disabled={isLocked}
        />
        <SwitchRow
          icon={Banknote}
          title="Cash reward"
          value={isCash.value}
          onValueChange={isCash.onChange}
          disabled={isLocked}
        />
        {isCash.value && (
          <FormTextField
            control={control}
            name="cashAmount"
            label="Amount"
            inputMode="decimal"
            disabled={isLocked}
            style={styles.cashField}
            trailing={
              <Button
                variant="tint"
                size="small"
                icon={ChevronDown}
                label={currency.value ?? 'Currency'}
                accessibilityLabel={`Currency: ${currency.value ?? 'none'}`}
                disabled={isLocked}
                onPress={() => setIsCurrencySheetOpen(true)}
              />
            }
          />
        )}
      </ListCard>
      <FieldMessage hint={lockMessage} />
      {isCurrencySheetOpen && (
        <CurrencySheet
          selectedCode={currency.value}
          onSelect={currency.onChange}
          onClose={() => setIsCurrencySheetOpen(false)}
        />
      )}
    </View>
  );
}
