import { magicLinkCodeSchema } from '@tallystar/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';
import { createSchemaResolver } from '../../forms/createSchemaResolver';

const codeFormSchema = z.object({ code: magicLinkCodeSchema });

/** The form into which a user pastes the code or the link of a sign-in email. */
export function useCodeForm(): UseFormReturn<{ code: string }> {
  return useForm({ resolver: createSchemaResolver(codeFormSchema), defaultValues: { code: '' } });
}
