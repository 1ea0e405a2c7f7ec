import { hasDeadlinePassed } from '@tallystar/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { BottomActionBar } from '../../../../components/ui/BottomActionBar/BottomActionBar';
import { Button } from '../../../../components/ui/Button/Button';
import { useOfflineReason } from '../../../../hooks/common/useConnectivity';
import type { TaskProps } from '../TaskProps';
import { useEnrollmentCommand } from './useEnrollmentCommand';

export function RetractBar({ task, now }: TaskProps): ReactElement {
  const buttonProps = useEnrollmentCommand('retractSubmission', task);
  const offlineReason = useOfflineReason();
  const hint = hasDeadlinePassed(task, now)
    ? 'If you retract, your next submission is marked Late'
    : 'Need to change something? Your ticks stay.';
  return (
    <BottomActionBar hint={offlineReason ?? hint}>
      <Button
        {...buttonProps}
        label="Retract"
        icon={Undo2}
        variant="tint"
        disabled={!!offlineReason}
      />
    </BottomActionBar>
  );
}
