import type { Reward } from '@tallystar/domain';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { ChipGroup, type ChipOption } from '../../../components/ui/ChipGroup/ChipGroup';
import { FieldMessage } from '../../../components/ui/FieldMessage/FieldMessage';
import { useStyles } from '../../../theme';
import { buildStyles } from './RewardEditor.styles';
import type { RewardFormControl } from './rewardFormValues';

interface RewardTypeFieldProps {
  control: RewardFormControl;
  lockMessage: string | undefined;
}

const TYPE_OPTIONS: ChipOption<Reward['type']>[] = [
  { value: 'individual', label: 'Individual', icon: User },
  { value: 'group', label: 'Group', icon: Users },
];

const TYPE_HINTS = {
  individual: 'One member pays with their own stars.',
  group: 'Everyone chips in, and everyone enjoys it.',
};

export function RewardTypeField({ control, lockMessage }: RewardTypeFieldProps): ReactElement {
  const styles = useStyles(buildStyles);
  const { field } = useController({ control, name: 'type', rules: { deps: 'stock' } });
  return (
    <View style={styles.fieldGroup}>
      <ChipGroup
        label="Type"
        options={TYPE_OPTIONS}
        value={field.value}
        onChange={field.onChange}
        disabled={!!lockMessage}
      />
      <FieldMessage hint={lockMessage ?? TYPE_HINTS[field.value]} />
    </View>
  );
}
