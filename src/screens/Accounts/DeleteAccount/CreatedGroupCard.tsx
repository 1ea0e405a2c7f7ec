import { DEFAULT_GROUP_EMOJI } from '@tallystar/domain';
import { memo, useState, type ReactElement } from 'react';
import { TransferCreatorSheet } from '../../../components/groups/MemberSheets/TransferCreatorSheet';
import { Button } from '../../../components/ui/Button/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow/ButtonRow';
import { Card } from '../../../components/ui/Card/Card';
import { EmojiTile } from '../../../components/ui/EmojiTile/EmojiTile';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { formatCount } from '../../../format';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useGroup } from '../../../hooks/groups/useGroup';

export const CreatedGroupCard = memo(function CreatedGroupCard({
  groupId,
}: {
  groupId: string;
}): ReactElement {
  const navigation = useAppNavigation();
  const { group } = useGroup(groupId);
  const [isTransferSheetVisible, setIsTransferSheetVisible] = useState(false);
  const name = group?.name ?? 'Your group';
  const memberCount = group?.memberIds.length ?? 0;

  return (
    <Card>
      <ListRow
        isCompact
        leading={<EmojiTile emoji={group?.emoji ?? DEFAULT_GROUP_EMOJI} size="small" />}
        title={name}
        subtitle={group ? formatCount(memberCount, 'member') : undefined}
      />
      <ButtonRow>
        {memberCount > 1 && (
          <Button
            label="Transfer"
            accessibilityLabel={`Transfer ${name}`}
            variant="tint"
            size="small"
            onPress={() => setIsTransferSheetVisible(true)}
          />
        )}
        <Button
          label="Delete group"
          accessibilityLabel={`Delete group ${name}`}
          variant="dangerOutline"
          size="small"
          onPress={() => navigation.navigate('GroupSettings', { groupId })}
        />
      </ButtonRow>
      {isTransferSheetVisible && (
        <TransferCreatorSheet groupId={groupId} onClose={() => setIsTransferSheetVisible(false)} />
      )}
    </Card>
  );
});
