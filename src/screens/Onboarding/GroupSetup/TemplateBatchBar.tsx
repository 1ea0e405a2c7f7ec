import { hasErrorCode } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { SaveErrorNotice } from '../../../components/forms/SaveErrorNotice/SaveErrorNotice';
import { BottomActionBar } from '../../../components/ui/BottomActionBar/BottomActionBar';
import { Button } from '../../../components/ui/Button/Button';
import { describeError } from '../../../errors/errorMessages';
import { formatCount } from '../../../format';
import { useOfflineReason } from '../../../hooks/common/useConnectivity';
import type { TemplateBatch } from '../../../hooks/onboarding/useTemplateBatch';

interface TemplateBatchBarProps {
  groupId: string;
  batch: TemplateBatch;
  itemName: 'task' | 'reward';
  hint?: string | null;
  onNext(): void;
}

export function TemplateBatchBar({
  groupId,
  batch: { selectedCount, addSelection, isAdding, error },
  itemName,
  hint,
  onNext,
}: TemplateBatchBarProps): ReactElement {
  const offlineReason = useOfflineReason();
  const disabledReason = selectedCount > 0 ? offlineReason : null;
  const waitMessage = hasErrorCode(error, 'OUTCOME_UNKNOWN') ? describeError(error) : null;

  async function addAndContinue(): Promise<void> {
    if (await addSelection()) {
      onNext();
    }
  }

  return (
    <BottomActionBar hint={waitMessage ?? disabledReason ?? hint}>
      {error && !waitMessage && <SaveErrorNotice groupId={groupId} error={error} />}
      <Button
        label={selectedCount > 0 ? `Add ${formatCount(selectedCount, itemName)}` : 'Next'}
        variant={selectedCount > 0 || isAdding ? 'primary' : 'tint'}
        isLoading={isAdding}
        disabled={!!disabledReason}
        onPress={addAndContinue}
      />
    </BottomActionBar>
  );
}
