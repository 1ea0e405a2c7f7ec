import { hasDeadlinePassed } from '@tallystar/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { BottomActionBar } from '../../../../components/ui/BottomActionBar/BottomActionBar';
import { Button } from '../../../../components/ui/Button/Button';
import { useEnrollmentActions } from '../../../../hooks/outbox/useEnrollmentActions';
import type { TaskProps } from '../TaskProps';

export function RetractBar({ task, now }: TaskProps): ReactElement {
  const { retract } = useEnrollmentActions(task);
  const hint = hasDeadlinePassed(task, now)
    ? 'If you retract, your next submission is marked Late'
    : 'Need to change something? Nothing is lost.';
  return (
    <BottomActionBar hint={hint}>
      <Button label="Retract" icon={Undo2} variant="tint" onPress={retract} />
    </BottomActionBar>
  );
}
