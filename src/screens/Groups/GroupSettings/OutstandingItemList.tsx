import type { ReactElement } from 'react';
import { DividedList } from '../../../components/ui/DividedList/DividedList';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { Notice } from '../../../components/ui/Notice/Notice';
import type { OutstandingItemsState } from './useOutstandingItems';

const MAX_LISTED_LABELS = 5;

function formatLabels(labels: string[]): string {
  const listedLabels = labels.slice(0, MAX_LISTED_LABELS).join(', ');
  const omittedCount = labels.length - MAX_LISTED_LABELS;
  return omittedCount > 0 ? `${listedLabels} and ${omittedCount} more` : listedLabels;
}

export function OutstandingItemList({
  items,
  status,
  retry,
}: OutstandingItemsState): ReactElement | null {
  // The sheet's footer gives the offline reason.
  if (status === 'offline') {
    return null;
  }
  if (status === 'failed') {
    return (
      <Notice
        tone="danger"
        text="We couldn't check for unspent stars and owed rewards."
        action={{ label: 'Try again', onPress: retry }}
      />
    );
  }
  if (status === 'loading') {
    return <Notice tone="neutral" text="Checking for unspent stars and owed rewards…" />;
  }
  if (items.length === 0) {
    return <Notice tone="success" text="Nobody has unspent stars or is owed a reward." />;
  }
  return (
    <DividedList>
      {items.map(({ icon, title, labels }) => (
        <ListRow
          key={title}
          leading={<IconTile icon={icon} tone="warning" />}
          title={title}
          subtitle={formatLabels(labels)}
        />
      ))}
    </DividedList>
  );
}
