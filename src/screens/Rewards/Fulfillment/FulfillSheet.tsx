import {
  MAX_FULFILLMENT_NOTE_LENGTH,
  settlementNoteSchema,
  type Redemption,
} from '@tallystar/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet/ConfirmSheet';
import { FormTextField } from '../../../components/ui/TextField/FormTextField';
import { formatRedemption } from '../../../format/formatRewards';
import { createSchemaResolver } from '../../../forms/createSchemaResolver';
import { useCommand } from '../../../hooks/actions/useCommand';
import { useOfflineReason } from '../../../hooks/common/useConnectivity';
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
}: FulfillSheetProps): ReactElement {
  const { id: redemptionId, groupId, userId, title } = redemption;
  const conflictMessage = useSettlementConflict(redemption);
  const offlineReason = useOfflineReason();
  const disabledReason = conflictMessage ?? offlineReason;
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

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Handed over?"
      message={`Confirm that ${recipient} got ${formatRedemption(redemption)}. After this it can't be refunded.`}
      confirmLabel="Mark fulfilled"
      cancelLabel="Not yet"
      isLoading={command.isRunning}
      isConfirmDisabled={!!disabledReason}
      error={disabledReason ?? command.errorMessage}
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
    </ConfirmSheet>
  );
}
