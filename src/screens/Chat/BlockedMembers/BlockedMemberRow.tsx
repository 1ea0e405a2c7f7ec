import type { Membership } from '@tallystar/domain';
import { memo, type ReactElement } from 'react';
import { Avatar } from '../../../components/ui/Avatar/Avatar';
import { Button } from '../../../components/ui/Button/Button';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useIsOnline } from '../../../hooks/common/useConnectivity';
import { useServices } from '../../../hooks/common/useServices';
import { useUserId } from '../../../hooks/common/useUserId';
import { showToast } from '../../../toast/showToast';

interface BlockedMemberRowProps {
  blockedUserId: string;
  /** Their membership of any group that they share with the user. */
  membership: Membership | undefined;
}

export const BlockedMemberRow = memo(function BlockedMemberRow({
  blockedUserId,
  membership,
}: BlockedMemberRowProps): ReactElement {
  const { database } = useServices();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const { displayName = 'Former member', colorIndex = null, avatarEmoji } = membership ?? {};
  const unblocking = useAsyncAction(async () => {
    await database.updateProfileList(userId, 'blockedUserIds', blockedUserId, false);
    showToast({ tone: 'success', title: `${displayName} is unblocked` });
  });

  return (
    <ListRow
      title={displayName}
      leading={<Avatar name={displayName} colorIndex={colorIndex} avatarEmoji={avatarEmoji} />}
      action={
        <Button
          label="Unblock"
          accessibilityLabel={`Unblock ${displayName}`}
          variant="tint"
          size="small"
          disabled={!isOnline}
          isLoading={unblocking.isRunning}
          onPress={unblocking.run}
        />
      }
    />
  );
});
