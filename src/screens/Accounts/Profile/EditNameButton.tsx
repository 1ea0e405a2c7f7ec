import { setDisplayNameSchema } from '@tallystar/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { DISPLAY_NAME_FIELD_PROPS } from '../../../components/accounts/AccountFields/accountFieldProps';
import { CommandFormSheet } from '../../../components/forms/CommandFormSheet/CommandFormSheet';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { FormTextField } from '../../../components/ui/TextField/FormTextField';
import { createSchemaResolver } from '../../../forms/createSchemaResolver';
import { useCommand } from '../../../hooks/actions/useCommand';

/** The form outlives its sheet, so that dismissing the sheet keeps the typed name. */
export function EditNameButton({ displayName }: { displayName: string }): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const setDisplayName = useCommand('setDisplayName', { errorDisplay: 'inline' });
  const form = useForm({
    resolver: createSchemaResolver(setDisplayNameSchema),
    values: { displayName },
  });

  const submitForm = form.handleSubmit(async input => {
    const outcome = await setDisplayName.run(input);
    if (outcome.isSuccess) {
      setIsSheetVisible(false);
    }
  });

  return (
    <>
      <IconButton icon={Pencil} label="Edit name" onPress={() => setIsSheetVisible(true)} />
      <CommandFormSheet
        isVisible={isSheetVisible}
        title="Edit name"
        submitLabel="Save"
        command={setDisplayName}
        onSubmit={submitForm}
        onClose={() => setIsSheetVisible(false)}
      >
        <FormTextField
          {...DISPLAY_NAME_FIELD_PROPS}
          control={form.control}
          name="displayName"
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
      </CommandFormSheet>
    </>
  );
}
