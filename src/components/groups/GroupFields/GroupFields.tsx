import {
  DEFAULT_GROUP_EMOJI,
  MAX_GROUP_NAME_LENGTH,
  type CreateGroupInput,
} from '@tallystar/domain';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { EmojiPicker } from '../../ui/EmojiPicker/EmojiPicker';
import { FormTextField } from '../../ui/TextField/FormTextField';
import { buildStyles } from './GroupFields.styles';

interface GroupFieldsProps {
  control: Control<CreateGroupInput>;
  autoFocus?: boolean;
  onSubmit: () => void;
}

/** The emoji and name fields of a group. */
export function GroupFields({ control, autoFocus, onSubmit }: GroupFieldsProps): ReactElement {
  const styles = useStyles(buildStyles);
  const { field: emojiField } = useController({ control, name: 'emoji' });
  return (
    <View style={styles.row}>
      <EmojiPicker
        subject="group"
        value={emojiField.value ?? DEFAULT_GROUP_EMOJI}
        onChange={emojiField.onChange}
      />
      <FormTextField
        control={control}
        name="name"
        label="Group name"
        isLabelHidden
        characterLimit={MAX_GROUP_NAME_LENGTH}
        autoFocus={autoFocus}
        returnKeyType="done"
        onSubmitEditing={() => onSubmit()}
        style={styles.nameField}
      />
    </View>
  );
}
