import type { TaskInput } from '@tallystar/domain';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useCommand } from '../../../hooks/actions/useCommand';
import { useAppSelector } from '../../../hooks/common/storeHooks';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useUserId } from '../../../hooks/common/useUserId';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useEntryActions } from '../../../hooks/outbox/useEntryActions';
import { selectCreditRequest, selectLateWork } from '../../../redux/outbox/lateWork';
import type { OutboxEntry } from '../../../redux/outbox/outboxEntry';
import { showToast } from '../../../toast/showToast';
import { Button } from '../../ui/Button/Button';

function RequestButton({ entry, work }: { entry: OutboxEntry; work: TaskInput }): ReactElement {
  const navigation = useAppNavigation();
  const userId = useUserId();
  const { group } = useGroup(work.groupId);
  const { discard } = useEntryActions(entry);
  const creditRequest = useCommand('requestTaskCredit');
  const isOnlyAdmin = group?.adminIds.every(adminId => adminId === userId);
  // Read from the outbox, because a late reply can arrive on another screen or after a restart.
  const requestStatus = useAppSelector(state => selectCreditRequest(state, work.taskId)?.status);
  const discardWork = useEffectEvent(discard);

  useEffect(() => {
    if (requestStatus === 'succeeded') {
      void discardWork();
    }
  }, [requestStatus]);

  async function requestCredit(): Promise<void> {
    const { isSuccess } = await creditRequest.run(work);
    if (isSuccess) {
      showToast({ tone: 'success', title: "We've asked the admins" });
      await discard();
    }
  }

  async function openOwnRequest(): Promise<void> {
    navigation.navigate('CreditRequest', { ...work, userId });
    await discard();
  }

  return (
    <Button
      label={isOnlyAdmin ? 'Mark it done' : 'Ask the admins to mark it done'}
      size="small"
      isLoading={creditRequest.isRunning || requestStatus !== undefined}
      onPress={isOnlyAdmin ? openOwnRequest : requestCredit}
    />
  );
}

/** Renders nothing unless `entry` is finished work that arrived after its task closed or filled. */
export function CreditRequestButton({ entry }: { entry: OutboxEntry }): ReactElement | null {
  const work = useAppSelector(state => selectLateWork(state, entry));
  return work && <RequestButton key={entry.id} entry={entry} work={work} />;
}
