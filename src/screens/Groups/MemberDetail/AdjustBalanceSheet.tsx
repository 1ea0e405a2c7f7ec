import {
  adjustBalanceSchema,
  buildIntegerSchema,
  findBalanceError,
  MAX_ADJUSTMENT_NOTE_LENGTH,
  MAX_ADJUSTMENT_STARS,
  parseInteger,
  type Membership,
} from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { CommandFormSheet } from '../../../components/forms/CommandFormSheet/CommandFormSheet';
import { NumberStepper } from '../../../components/forms/NumberStepper/NumberStepper';
import { ChipGroup, type ChipOption } from '../../../components/ui/ChipGroup/ChipGroup';
import { StarIcon } from '../../../components/ui/StarIcon/StarIcon';
import { FormTextField } from '../../../components/ui/TextField/FormTextField';
import { formatStars } from '../../../format';
import { buildTypedIntegerSchema } from '../../../forms/buildTypedIntegerSchema';
import { createSchemaResolver } from '../../../forms/createSchemaResolver';
import { useStarCommand } from '../../../hooks/actions/useStarCommand';
import { showToast } from '../../../toast/showToast';

interface AdjustBalanceSheetProps {
  isVisible: boolean;
  member: Membership;
  onClose(): void;
}

type Sign = 1 | -1;

const SIGN_OPTIONS: ChipOption<Sign>[] = [
  { value: 1, label: 'Give' },
  { value: -1, label: 'Take' },
];

const formSchema = z.object({
  stars: buildTypedIntegerSchema(buildIntegerSchema(1, MAX_ADJUSTMENT_STARS)),
  note: adjustBalanceSchema.shape.note,
});

/** Stays mounted while closed, so that dismissing it keeps the typed note. */
export function AdjustBalanceSheet({
  isVisible,
  member,
  onClose,
}: AdjustBalanceSheetProps): ReactElement {
  const { id, groupId, userId, displayName, starBalance } = member;
  const adjustBalance = useStarCommand('adjustBalance', {
    subjectId: id,
    title: displayName,
    errorDisplay: 'inline',
  });
  const [sign, setSign] = useState<Sign>(1);
  const form = useForm({
    resolver: createSchemaResolver(formSchema),
    defaultValues: { stars: '5', note: '' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'stars' });
  const typedStars = parseInteger(field.value);

  const submitForm = form.handleSubmit(async ({ stars, note }) => {
    const delta = sign * stars;
    if (findBalanceError(member, delta)) {
      form.setError('stars', { message: `${displayName} has only ${formatStars(starBalance)}.` });
      return;
    }
    const { status } = await adjustBalance.run({ groupId, userId, delta, note });
    if (status === 'succeeded') {
      showToast({
        tone: 'success',
        title: `${displayName} ${delta > 0 ? 'got' : 'lost'} ${formatStars(stars)}`,
      });
    }
    // The outbox continues an unconfirmed command, so its values must not be offered again.
    if (status === 'succeeded' || status === 'unconfirmed') {
      form.reset();
      setSign(1);
      onClose();
    }
  });

  return (
    <CommandFormSheet
      isVisible={isVisible}
      title="Give or take stars"
      submitLabel={`${sign > 0 ? 'Give' : 'Take'} ${typedStars > 0 ? formatStars(typedStars) : 'stars'}`}
      command={adjustBalance}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <ChipGroup
        label="Give or take"
        isOutlined
        options={SIGN_OPTIONS}
        value={sign}
        onChange={setSign}
      />
      <NumberStepper
        variant="large"
        label="Stars"
        leading={<StarIcon />}
        min={1}
        max={MAX_ADJUSTMENT_STARS}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <FormTextField
        control={form.control}
        name="note"
        label="What is it for?"
        hint={`${displayName} sees this note.`}
        characterLimit={MAX_ADJUSTMENT_NOTE_LENGTH}
        returnKeyType="done"
      />
    </CommandFormSheet>
  );
}
