import { DEFAULT_GROUP_EMOJI } from '@tallystar/domain';
import type { ReactElement } from 'react';
import type { LoadState } from '../../../hooks/data/useQuery';
import { Button } from '../../ui/Button/Button';
import { Card } from '../../ui/Card/Card';
import { EmojiTile } from '../../ui/EmojiTile/EmojiTile';
import { ListRow } from '../../ui/ListRow/ListRow';
import { ListSkeleton } from '../../ui/ListSkeleton/ListSkeleton';

/** The row of a membership whose group document is not on the device. */
export function UnloadedGroupCard({ status, retry }: LoadState): ReactElement {
  if (status !== 'offline' && status !== 'failed') {
    return <ListSkeleton rowCount={1} />;
  }
  const isOffline = status === 'offline';
  return (
    <Card
      variant="muted"
      footer={
        !isOffline && <Button label="Try again" variant="tint" size="small" onPress={retry} />
      }
    >
      <ListRow
        isCompact
        leading={<EmojiTile emoji={DEFAULT_GROUP_EMOJI} isDimmed />}
        title="A group didn't load"
        titleTone="secondary"
        subtitle={isOffline ? "It will load when you're back online." : undefined}
      />
    </Card>
  );
}
