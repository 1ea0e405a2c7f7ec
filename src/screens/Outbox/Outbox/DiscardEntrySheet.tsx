import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet/ConfirmSheet';
import { formatCount } from '../../../format';
import { useAppSelector } from '../../../hooks/common/storeHooks';
import { describeEntry } from '../../../hooks/outbox/describeEntry';
import { useEntryActions } from '../../../hooks/outbox/useEntryActions';
import { listDependents } from '../../../redux/outbox/listDependents';
import { isEntryPending, type OutboxEntry } from '../../../redux/outbox/outboxEntry';
import { selectOutboxEntries } from '../../../redux/outbox/outboxSelectors';

interface DiscardEntrySheetProps {
  entry: OutboxEntry;
  onClose(): void;
}

export function DiscardEntrySheet({ entry, onClose }: DiscardEntrySheetProps): ReactElement {
  const { discard } = useEntryActions(entry);
  const dependentCount = useAppSelector(
    state => listDependents(selectOutboxEntries(state), entry).length,
  );
  const consequences = [
    `${describeEntry(entry)} will be removed from this device.`,
    isEntryPending(entry) && entry.firstAttemptAt !== null && 'It may have gone through already.',
    dependentCount > 0 &&
      `${formatCount(dependentCount, 'later change to this task goes', 'later changes to this task go')} with it.`,
  ];

  return (
    <ConfirmSheet
      isVisible
      title="Discard this?"
      message={consequences.filter(Boolean).join(' ')}
      confirmLabel="Discard"
      cancelLabel="Keep it"
      isDestructive
      onConfirm={discard}
      onClose={onClose}
    />
  );
}
