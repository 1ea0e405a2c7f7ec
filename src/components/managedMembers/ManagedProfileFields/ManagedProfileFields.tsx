import {
  MAX_DISPLAY_NAME_LENGTH,
  type ManagedProfile,
  type managedProfileSchema,
} from '@tallystar/domain';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import type * as z from 'zod/mini';
import { AvatarPicker } from '../../ui/AvatarPicker/AvatarPicker';
import { FormTextField } from '../../ui/TextField/FormTextField';

interface ManagedProfileFieldsProps {
  control: Control<z.input<typeof managedProfileSchema>, unknown, ManagedProfile>;
  colorIndex: number;
  hint?: string;
}

export function ManagedProfileFields({
  control,
  colorIndex,
  hint,
}: ManagedProfileFieldsProps): ReactElement {
  const displayName = useWatch({ control, name: 'displayName' });
  const { field } = useController({ control, name: 'avatarEmoji' });
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        hint={hint}
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={displayName === ''}
        enterKeyHint="done"
      />
      <AvatarPicker
        name={displayName}
        colorIndex={colorIndex}
        value={field.value ?? null}
        onChange={field.onChange}
      />
    </>
  );
}
