import { findBeforeDueDayError, findNotifyEnrolleesError } from '@tallystar/domain';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { Button } from '../../../../components/ui/Button/Button';
import { formatTimeAgo } from '../../../../format';
import { formatNames } from '../../../../format/formatEnrollees';
import { useCommand } from '../../../../hooks/actions/useCommand';
import { useIsOnline } from '../../../../hooks/common/useConnectivity';
import { useUserId } from '../../../../hooks/common/useUserId';
import { useGroup } from '../../../../hooks/groups/useGroup';
import { useMembers } from '../../../../hooks/groups/useMembers';
import { showToast } from '../../../../toast/showToast';
import type { TaskProps } from '../TaskProps';

export function NotifyEnrolleesButton({ task, now }: TaskProps): ReactElement | null {
  const { groupId, id: taskId, enrolledUserIds, enrolleesNotifiedAt } = task;
  const userId = useUserId();
  const { isAdmin } = useGroup(groupId);
  const { getMember } = useMembers(groupId);
  const isOnline = useIsOnline();
  const command = useCommand('notifyEnrollees');
  const error = findNotifyEnrolleesError(task, userId, now);

  async function notifyEnrollees(): Promise<void> {
    const names = formatNames(
      enrolledUserIds.filter(id => id !== userId),
      id => getMember(id).name,
    );
    const { isSuccess } = await command.run({ groupId, taskId });
    if (isSuccess) {
      showToast({ tone: 'success', title: `You nudged ${names}` });
    }
  }

  if (!isAdmin || error?.code === 'NO_UNFINISHED_WORK' || findBeforeDueDayError(task, now)) {
    return null;
  }
  return (
    <Button
      variant="text"
      icon={BellRing}
      label={error ? `Nudged ${formatTimeAgo(enrolleesNotifiedAt ?? now, now)}` : 'Nudge'}
      isLoading={command.isRunning}
      disabled={!!error || !isOnline}
      onPress={notifyEnrollees}
    />
  );
}
