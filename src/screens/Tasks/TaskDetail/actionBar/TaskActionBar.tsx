import { getEnrolleeState, isUnsubmittedState } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TAP_GUARD_DURATION_MS, TapGuard } from '../../../../components/ui/TapGuard/TapGuard';
import { useUserId } from '../../../../hooks/common/useUserId';
import { useHasRecentlyChanged } from '../../../../hooks/ui/useHasRecentlyChanged';
import type { TaskProps } from '../TaskProps';
import { EnrollBar } from './EnrollBar';
import { RetractBar } from './RetractBar';
import { SubmitBar } from './SubmitBar';

export function TaskActionBar({ task, now }: TaskProps): ReactElement {
  const state = getEnrolleeState(task, useUserId());
  // Enroll, Submit and Retract share one position, so a double tap would otherwise run two of them.
  const hasStateChanged = useHasRecentlyChanged(state, TAP_GUARD_DURATION_MS);
  return (
    <View>
      {state === null && <EnrollBar task={task} now={now} />}
      {isUnsubmittedState(state) && <SubmitBar task={task} now={now} />}
      {state === 'submitted' && <RetractBar task={task} now={now} />}
      <TapGuard isActive={hasStateChanged} />
    </View>
  );
}
