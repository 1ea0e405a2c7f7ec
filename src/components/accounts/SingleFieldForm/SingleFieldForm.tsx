import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import type { FormRequest } from '../../../hooks/accounts/useRequestForm';
import { SubmitButton } from '../../forms/SubmitButton/SubmitButton';
import { FormTextField } from '../../ui/TextField/FormTextField';
import type { TextFieldProps } from '../../ui/TextField/TextField';

interface SingleFieldFormProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  submitLabel: string;
  request: FormRequest;
  /** Keeps the progress indicator after the request's reply. */
  isWaiting?: boolean;
}

/** A field and its submit button. The keyboard's enter key submits too. */
export function SingleFieldForm<Values extends FieldValues, Output>({
  submitLabel,
  request,
  isWaiting = false,
  ...fieldProps
}: SingleFieldFormProps<Values, Output>): ReactElement {
  return (
    <>
      <FormTextField {...fieldProps} onSubmitEditing={request.submitForm} />
      <SubmitButton
        label={submitLabel}
        isLoading={request.isRunning || isWaiting}
        errorMessage={request.errorMessage}
        onPress={request.submitForm}
      />
    </>
  );
}
