import { discardEntry } from '../../redux/outbox/discardEntry';
import type { OutboxEntry } from '../../redux/outbox/outboxEntry';
import { retryEntry } from '../../redux/outbox/retryEntry';
import { useOutboxDispatch } from './useOutboxDispatch';

interface EntryActions {
  retry(): Promise<boolean>;
  discard(): Promise<boolean>;
}

export function useEntryActions({ id }: Pick<OutboxEntry, 'id'>): EntryActions {
  const dispatchToOutbox = useOutboxDispatch();
  return {
    retry: () => dispatchToOutbox(retryEntry(id)),
    discard: () => dispatchToOutbox(discardEntry(id)),
  };
}
