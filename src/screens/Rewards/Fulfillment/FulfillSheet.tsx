import {
  MAX_FULFILLMENT_NOTE_LENGTH,
  settlementNoteSchema,
  type Redemption,
} from '@tallystar/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { CommandConfirmSheet } from '../../../components/forms/CommandConfirmSheet/CommandConfirmSheet';
import { FormTextField } from '../../../components/ui/TextField/FormTextField';
import { formatRedemption } from '../../../format/formatRewards';
import { createSchemaResolver } from '../../../forms/createSchemaResolver';
import { useCommand } from '../../../hooks/actions/useCommand';
import type { MembersState } from '../../../hooks/groups/useMembers';
import { showToast } from '../../../toast/showToast';
import { useSettlementConflict } from './useSettlementConflict';

interface FulfillSheetProps {
  redemption: Redemption;
  getMember: MembersState['getMember'];
  /** The sheet stays mounted while hidden, so that a dismissal does not lose the typed note. */
  isVisible: boolean;
  onClose(): void;
}

const resolver = createSchemaResolver(z.object({ note: settlementNoteSchema }));

export function FulfillSheet({
  redemption,
  getMember,
  isVisible,
  onClose,
}: FulfillSheetProps): ReactElement | null {
  const { id: redemptionId, groupId, userId, title } = redemption;
  const conflictMessage = useSettlementConflict(redemption);
  const command = useCommand('fulfillRedemption', { errorDisplay: 'inline' });
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { note: '' } });
  const recipient = userId === null ? 'the group' : getMember(userId).name;

  const markFulfilled = handleSubmit(async ({ note }) => {
    const { isSuccess } = await command.run({ groupId, redemptionId, note: note || null });
    if (isSuccess) {
      showToast({ tone: 'success', title: `“${title}” is fulfilled` });
      onClose();
    }
  });

  if (!isVisible) {
    return null;
  }
  return (
    <CommandConfirmSheet
      command={{ ...command, errorMessage: conflictMessage ?? command.errorMessage }}
      title="Handed over?"
      message={`Confirm that ${recipient} got ${formatRedemption(redemption)}. After this it can't be refunded.`}
      confirmLabel="Mark fulfilled"
      cancelLabel="Not yet"
      isConfirmDisabled={!!conflictMessage}
      onConfirm={markFulfilled}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        characterLimit={MAX_FULFILLMENT_NOTE_LENGTH}
        multiline
      />
    </CommandConfirmSheet>
  );
}
