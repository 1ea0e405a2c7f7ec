import { memo, useState, type ReactElement } from 'react';
import { TransferCreatorSheet } from '../../../components/groups/MemberSheets/TransferCreatorSheet';
import { UnloadedGroupCard } from '../../../components/groups/UnloadedGroupCard/UnloadedGroupCard';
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
  const { group, status, retry } = useGroup(groupId);
  const [isTransferSheetVisible, setIsTransferSheetVisible] = useState(false);

  if (!group) {
    return <UnloadedGroupCard status={status} retry={retry} />;
  }

  const { name, emoji, memberIds } = group;
  return (
    <Card>
      <ListRow
        isCompact
        leading={<EmojiTile emoji={emoji} size="small" />}
        title={name}
        subtitle={formatCount(memberIds.length, 'member')}
      />
      <ButtonRow>
        {memberIds.length > 1 && (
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
