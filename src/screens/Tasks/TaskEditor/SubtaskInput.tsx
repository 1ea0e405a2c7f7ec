import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { AppTextInput } from '../../../components/ui/AppTextInput/AppTextInput';
import { FieldMessage } from '../../../components/ui/FieldMessage/FieldMessage';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { useStyles } from '../../../theme';
import { buildStyles } from './SubtaskInput.styles';
import type { TaskFormApi } from './taskFormValues';

interface SubtaskInputProps {
  form: TaskFormApi;
  index: number;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onRemove: () => void;
}

export function SubtaskInput({
  form: { control },
  index,
  onChangeText,
  onSubmit,
  onRemove,
}: SubtaskInputProps): ReactElement {
  const styles = useStyles(buildStyles);
  const { field: titleField, fieldState } = useController({
    control,
    name: `subtasks.${index}.title`,
  });
  const { field: photoField } = useController({ control, name: `subtasks.${index}.photoRequired` });
  const rowNumber = index + 1;

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <AppTextInput
          ref={titleField.ref}
          aria-label={`Subtask ${rowNumber}`}
          placeholder="What needs doing?"
          value={titleField.value}
          onChangeText={onChangeText}
          multiline
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={onSubmit}
          style={styles.input}
        />
        <IconButton
          icon={photoField.value ? Camera : CameraOff}
          label={`Photo required for subtask ${rowNumber}`}
          variant={photoField.value ? 'tint' : 'subtle'}
          iconTone={photoField.value ? 'onTint' : 'secondary'}
          isChecked={photoField.value}
          onPress={() => photoField.onChange(!photoField.value)}
        />
        <IconButton
          icon={X}
          label={`Remove subtask ${rowNumber}`}
          variant="plain"
          onPress={onRemove}
        />
      </View>
      <FieldMessage error={fieldState.error?.message} />
    </View>
  );
}
