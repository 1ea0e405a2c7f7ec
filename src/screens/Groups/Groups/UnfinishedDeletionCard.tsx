import type { Group } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { Button } from '../../../components/ui/Button/Button';
import { Card } from '../../../components/ui/Card/Card';
import { EmojiTile } from '../../../components/ui/EmojiTile/EmojiTile';
import { FieldMessage } from '../../../components/ui/FieldMessage/FieldMessage';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { useCommand } from '../../../hooks/actions/useCommand';
import { useOfflineReason } from '../../../hooks/common/useConnectivity';

/** Only the creator sees it: the first step of a deletion ends every other membership. */
export function UnfinishedDeletionCard({ group }: { group: Group }): ReactElement {
  const offlineReason = useOfflineReason();
  const deleteGroup = useCommand('deleteGroup');
  return (
    <Card
      variant="muted"
      footer={
        <>
          <Button
            label="Finish deleting"
            accessibilityLabel={`Finish deleting ${group.name}`}
            variant="dangerOutline"
            isLoading={deleteGroup.isRunning}
            disabled={!!offlineReason}
            onPress={() => deleteGroup.run({ groupId: group.id })}
          />
          <FieldMessage hint={offlineReason} />
        </>
      }
    >
      <ListRow
        isCompact
        leading={<EmojiTile emoji={group.emoji} isDimmed />}
        title={group.name}
        titleTone="secondary"
        subtitle="Deleting was interrupted. Some of this group's data is still stored."
      />
    </Card>
  );
}
