import type { Task } from '@tallystar/domain';
import { useState } from 'react';
import type { ButtonProps } from '../../../../components/ui/Button/Button';
import { useCommand } from '../../../../hooks/actions/useCommand';
import { useHasRecentlyChanged } from '../../../../hooks/ui/useHasRecentlyChanged';

const LISTENER_TIMEOUT_MS = 5000;

/** The button keeps loading after the reply, until the listener's update replaces its bar. */
export function useEnrollmentCommand(
  name: 'enrollInTask' | 'submitEnrollment' | 'retractSubmission',
  { groupId, id: taskId }: Task,
): Pick<ButtonProps, 'isLoading' | 'onPress'> {
  const command = useCommand(name);
  const [successCount, setSuccessCount] = useState(0);
  const isAwaitingListener = useHasRecentlyChanged(successCount, LISTENER_TIMEOUT_MS);

  return {
    isLoading: command.isRunning || isAwaitingListener,
    async onPress() {
      const outcome = await command.run({ groupId, taskId });
      if (outcome.isSuccess) {
        setSuccessCount(successCount + 1);
      }
    },
  };
}
