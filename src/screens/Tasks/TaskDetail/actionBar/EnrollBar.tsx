import { findEnrollError, findTaskArchivedError } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { BottomActionBar } from '../../../../components/ui/BottomActionBar/BottomActionBar';
import { Button } from '../../../../components/ui/Button/Button';
import { describeError } from '../../../../errors/errorMessages';
import { formatStars } from '../../../../format';
import { useOfflineReason } from '../../../../hooks/common/useConnectivity';
import { useUserId } from '../../../../hooks/common/useUserId';
import type { TaskProps } from '../TaskProps';
import { useEnrollmentCommand } from './useEnrollmentCommand';

export function EnrollBar({ task, now }: TaskProps): ReactElement {
  const buttonProps = useEnrollmentCommand('enrollInTask', task);
  const offlineReason = useOfflineReason();
  const userId = useUserId();
  const error = findTaskArchivedError(task) ?? findEnrollError(task, userId, now);
  const disabledReason = error ? describeError(error) : offlineReason;
  return (
    <BottomActionBar hint={disabledReason ?? `Take a spot to earn ${formatStars(task.stars)}`}>
      <Button {...buttonProps} label="Enroll" disabled={!!disabledReason} />
    </BottomActionBar>
  );
}
