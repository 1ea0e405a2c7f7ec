import type { ReactElement } from 'react';
import { useUserId } from '../../../../hooks/common/useUserId';
import type { TaskProps } from '../TaskProps';
import { ListSection } from './ListSection';
import { NotifyEnrolleesButton } from './NotifyEnrolleesButton';
import { useEnrolleeRows } from './useEnrolleeRows';
import { useEnrollees } from './useEnrollees';

export function EnrolleeSection({ task, now }: TaskProps): ReactElement {
  const userId = useUserId();
  const enrollees = useEnrollees(task);
  const { renderEnrollee, menuSheets } = useEnrolleeRows(task, now);
  // The user's own row adds to the rest of the screen only by its offer or its Undo.
  const isVisible = enrollees.some(
    ({ id, state }) => id !== userId || task.assignment !== null || state === 'approved',
  );

  return (
    <>
      {isVisible && (
        <ListSection
          title="Who's on it"
          action={<NotifyEnrolleesButton task={task} now={now} />}
          items={enrollees}
          renderRow={renderEnrollee}
        />
      )}
      {menuSheets}
    </>
  );
}
