import { useIsFocused } from '@react-navigation/native';
import { getEnrolleeState, type Task } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { Celebration } from '../../../components/ui/Celebration/Celebration';
import { useUserId } from '../../../hooks/common/useUserId';

/** Plays once when the user's work is approved while its screen is open. */
export function ApprovalCelebration({ task }: { task: Task }): ReactElement | null {
  const isApproved = getEnrolleeState(task, useUserId()) === 'approved';
  const isFocused = useIsFocused();
  const [isFinished, setIsFinished] = useState(isApproved);
  if (!isApproved || !isFocused || isFinished) {
    return null;
  }
  return (
    <Celebration
      emoji={task.emoji}
      title="Approved!"
      message="Nice work. The stars are yours."
      onFinish={() => setIsFinished(true)}
    />
  );
}
