import { setDisplayNameSchema } from '@tallystar/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { DISPLAY_NAME_FIELD_PROPS } from '../../components/AccountFields/accountFieldProps';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import { Button } from '../../components/Button/Button';
import { IconButton } from '../../components/IconButton/IconButton';
import { RequestNotice } from '../../components/RequestNotice/RequestNotice';
import { FormTextField } from '../../components/TextField/FormTextField';
import { createSchemaResolver } from '../../forms/createSchemaResolver';
import { useCommand } from '../../hooks/actions/useCommand';
import { useIsOnline } from '../../hooks/session/useConnectivity';

/** The form outlives its sheet, so that dismissing the sheet keeps the typed name. */
export function EditNameButton({ displayName }: { displayName: string }): ReactElement {
  const isOnline = useIsOnline();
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

  function closeUnlessRunning(): void {
    if (!setDisplayName.isRunning) {
      setDisplayName.clearError();
      setIsSheetVisible(false);
    }
  }

  return (
    <>
      <IconButton icon={Pencil} label="Edit name" onPress={() => setIsSheetVisible(true)} />
      <BottomSheet
        isVisible={isSheetVisible}
        title="Edit name"
        onClose={closeUnlessRunning}
        footer={
          <Button
            label="Save"
            isLoading={setDisplayName.isRunning}
            disabled={!isOnline}
            onPress={submitForm}
          />
        }
      >
        <FormTextField
          {...DISPLAY_NAME_FIELD_PROPS}
          control={form.control}
          name="displayName"
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
        <RequestNotice errorMessage={setDisplayName.errorMessage} />
      </BottomSheet>
    </>
  );
}
