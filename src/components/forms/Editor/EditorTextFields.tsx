import {
  MAX_REWARD_DESCRIPTION_LENGTH,
  MAX_REWARD_TITLE_LENGTH,
  MAX_TASK_DESCRIPTION_LENGTH,
  MAX_TASK_TITLE_LENGTH,
} from '@tallystar/domain';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { EmojiPicker } from '../../ui/EmojiPicker/EmojiPicker';
import { FormTextField } from '../../ui/TextField/FormTextField';
import { buildStyles } from './EditorTextFields.styles';

const CHARACTER_LIMITS = {
  task: { title: MAX_TASK_TITLE_LENGTH, description: MAX_TASK_DESCRIPTION_LENGTH },
  reward: { title: MAX_REWARD_TITLE_LENGTH, description: MAX_REWARD_DESCRIPTION_LENGTH },
};

interface EditorFieldProps {
  subject: 'task' | 'reward';
}

/** The emoji and title of the form in the enclosing `FormProvider`. */
export function EditorTitleField({
  subject,
  autoFocus,
}: EditorFieldProps & { autoFocus?: boolean }): ReactElement {
  const styles = useStyles(buildStyles);
  const { control } = useFormContext<{ emoji: string; title: string }>();
  const emoji = useController({ control, name: 'emoji' }).field;

  return (
    <View style={styles.titleRow}>
      <EmojiPicker subject={subject} value={emoji.value} onChange={emoji.onChange} />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        isLabelHidden
        autoFocus={autoFocus}
        characterLimit={CHARACTER_LIMITS[subject].title}
        enterKeyHint="done"
        style={styles.titleField}
      />
    </View>
  );
}

/** The description of the form in the enclosing `FormProvider`. */
export function EditorDescriptionField({ subject }: EditorFieldProps): ReactElement {
  const { control } = useFormContext<{ description: string }>();
  return (
    <FormTextField
      control={control}
      name="description"
      label="Description (optional)"
      isLabelHidden
      multiline
      characterLimit={CHARACTER_LIMITS[subject].description}
    />
  );
}

export function EditorTextFields({ subject }: EditorFieldProps): ReactElement {
  return (
    <>
      <EditorTitleField subject={subject} />
      <EditorDescriptionField subject={subject} />
    </>
  );
}
