import type { ReactElement } from 'react';
import { CreditRequestButton } from '../../../components/outbox/CreditRequestButton/CreditRequestButton';
import { Button, type ButtonProps } from '../../../components/ui/Button/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow/ButtonRow';
import { useIsOnline } from '../../../hooks/common/useConnectivity';
import { describeEntry } from '../../../hooks/outbox/describeEntry';
import { useEntryActions } from '../../../hooks/outbox/useEntryActions';
import {
  canDiscardEntry,
  hasUnusablePhoto,
  type OutboxEntry,
} from '../../../redux/outbox/outboxEntry';

interface EntryButtonsProps {
  entry: OutboxEntry;
  onDiscard(): void;
}

export function EntryButtons({ entry, onDiscard }: EntryButtonsProps): ReactElement | null {
  const isOnline = useIsOnline();
  const { retry, discard } = useEntryActions(entry);
  const canRetry = isOnline && entry.error !== null && !hasUnusablePhoto(entry);

  function buildButtonProps(label: string): Omit<ButtonProps, 'onPress'> {
    return { label, accessibilityLabel: `${label}: ${describeEntry(entry)}`, size: 'small' };
  }

  if (entry.status === 'succeeded') {
    return <Button {...buildButtonProps('Dismiss')} variant="tint" onPress={discard} />;
  }
  if (!canRetry && !canDiscardEntry(entry)) {
    return null;
  }
  return (
    <>
      <CreditRequestButton entry={entry} />
      <ButtonRow>
        {canDiscardEntry(entry) && (
          <Button {...buildButtonProps('Discard')} variant="outline" onPress={onDiscard} />
        )}
        {canRetry && <Button {...buildButtonProps('Retry')} variant="tint" onPress={retry} />}
      </ButtonRow>
    </>
  );
}
