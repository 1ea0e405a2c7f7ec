import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { FallbackScrollView } from '../../../components/common/LoadFallback/FallbackScrollView';
import { Screen } from '../../../components/common/Screen/Screen';
import { CardList } from '../../../components/ui/CardList/CardList';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { useAppSelector } from '../../../hooks/common/storeHooks';
import { useHeaderToasts } from '../../../hooks/ui/useToastPlacement';
import { getTypeDefinition } from '../../../redux/outbox/entryTypes';
import { selectOutboxEntries } from '../../../redux/outbox/outboxSelectors';
import type { RootScreenProps } from '../../../routes/routes';
import { DiscardEntrySheet } from './DiscardEntrySheet';
import { OutboxEntryCard } from './OutboxEntryCard';

export function OutboxScreen({ navigation }: RootScreenProps<'Outbox'>): ReactElement {
  const entries = useAppSelector(
    state =>
      selectOutboxEntries(state).filter(
        ({ status, content }) => status !== 'sent' && !getTypeDefinition(content).isImplicit,
      ),
    shallowEqual,
  );
  const [idToDiscard, setIdToDiscard] = useState<string | null>(null);
  const entryToDiscard = entries.find(({ id }) => id === idToDiscard);
  useHeaderToasts();

  return (
    <Screen isOutbox header={<ScreenHeader title="Outbox" onBack={navigation.goBack} />}>
      {entries.length > 0 ? (
        <CardList
          data={entries}
          renderItem={({ item: entry }) => (
            <OutboxEntryCard entry={entry} onDiscard={() => setIdToDiscard(entry.id)} />
          )}
        />
      ) : (
        <FallbackScrollView>
          <EmptyState
            emoji="📭"
            title="Everything is sent"
            text="What you do without a connection waits here until it reaches your group."
          />
        </FallbackScrollView>
      )}
      {entryToDiscard && (
        <DiscardEntrySheet entry={entryToDiscard} onClose={() => setIdToDiscard(null)} />
      )}
    </Screen>
  );
}
