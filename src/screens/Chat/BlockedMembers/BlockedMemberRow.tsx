import { memo, type ReactElement } from 'react';
import { Avatar } from '../../../components/ui/Avatar/Avatar';
import { Badge } from '../../../components/ui/Badge/Badge';
import { Button } from '../../../components/ui/Button/Button';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useIsOnline } from '../../../hooks/common/useConnectivity';
import { useServices } from '../../../hooks/common/useServices';
import { useUserId } from '../../../hooks/common/useUserId';
import { showToast } from '../../../toast/showToast';
import type { BlockedMember } from './useBlockedMembers';

export const BlockedMemberRow = memo(function BlockedMemberRow({
  id: blockedUserId,
  name,
  colorIndex,
  avatarEmoji,
  isBlocked,
}: BlockedMember): ReactElement {
  const { database } = useServices();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const unblocking = useAsyncAction(async () => {
    await database.updateProfileList(userId, 'blockedUserIds', blockedUserId, false);
    showToast({ tone: 'success', title: `${name} is unblocked` });
  });

  return (
    <ListRow
      title={name}
      titleLineCount={2}
      leading={<Avatar name={name} colorIndex={colorIndex} avatarEmoji={avatarEmoji} />}
      action={
        isBlocked ? (
          <Button
            label="Unblock"
            accessibilityLabel={`Unblock ${name}`}
            variant="tint"
            size="small"
            disabled={!isOnline}
            isLoading={unblocking.isRunning}
            onPress={unblocking.run}
          />
        ) : (
          <Badge label="Unblocked" tone="neutral" />
        )
      }
    />
  );
});
