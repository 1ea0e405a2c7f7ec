import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod/mini';
import { createSchemaResolver } from '../../forms/createSchemaResolver';
import type { ActionErrorState } from '../actions/useActionError';
import { useAsyncAction } from '../actions/useAsyncAction';

export interface FormRequest extends ActionErrorState {
  isRunning: boolean;
  /** Sends the request if the form is valid. Either way it clears the previous request's error. */
  submitForm(): void;
}

interface RequestFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodMiniType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  sendRequest(values: NoInfer<Output>): Promise<void>;
}

/** A form whose request bypasses the outbox, so it needs a connection. The caller shows its error. */
export function useRequestForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  sendRequest,
}: RequestFormOptions<Input, Output>): {
  form: UseFormReturn<Input, unknown, Output>;
  request: FormRequest;
} {
  const form = useForm({ resolver: createSchemaResolver(schema), defaultValues });
  const { run, ...requestState } = useAsyncAction(sendRequest, {
    errorDisplay: 'inline',
    requiresConnection: true,
  });
  const submitForm = form.handleSubmit(values => run(values), requestState.clearError);
  return { form, request: { ...requestState, submitForm } };
}
