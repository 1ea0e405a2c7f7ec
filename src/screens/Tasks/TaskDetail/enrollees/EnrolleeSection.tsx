import { findWithdrawError, getEnrollmentId, type Task } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../../components/ui/Button/Button';
import { useAppNavigation } from '../../../../hooks/common/useAppNavigation';
import { useUserId } from '../../../../hooks/common/useUserId';
import { useProofViewer } from '../../../../hooks/enrollments/useProofViewer';
import { useGroup } from '../../../../hooks/groups/useGroup';
import { useOverlayRegistry } from '../../../../hooks/ui/overlayContexts';
import { ProofThumbnail } from '../ProofThumbnail';
import { WithdrawSheet } from '../WithdrawSheet';
import { EnrolleeRow } from './EnrolleeRow';
import { ListSection } from './ListSection';
import { useEnrollees, type Enrollee } from './useEnrollees';

export function EnrolleeSection({ task }: { task: Task }): ReactElement | null {
  const { groupId } = task;
  const navigation = useAppNavigation();
  const { dismissSheets } = useOverlayRegistry();
  const userId = useUserId();
  const { isAdmin, membership } = useGroup(groupId);
  const enrollees = useEnrollees(task);
  const viewPhotos = useProofViewer(groupId);
  const [enrolleeIdToRelease, setEnrolleeIdToRelease] = useState<string | null>(null);

  function openApprovals(enrolleeId: string): void {
    dismissSheets();
    navigation.navigate(
      'Approvals',
      { groupId, enrollmentId: getEnrollmentId(task.id, enrolleeId) },
      { pop: true },
    );
  }

  function renderAction({ id, name, state, photos }: Enrollee): ReactElement | undefined {
    if (id === userId) {
      return undefined;
    }
    if (membership && !findWithdrawError(task, id, membership)) {
      return (
        <Button
          label="Release"
          accessibilityLabel={`Release ${name}`}
          variant="text"
          onPress={() => setEnrolleeIdToRelease(id)}
        />
      );
    }
    if (isAdmin && state === 'submitted') {
      return (
        <Button
          label="Review"
          accessibilityLabel={`Review ${name}'s work`}
          size="small"
          variant="tint"
          onPress={() => openApprovals(id)}
        />
      );
    }
    const [photo] = photos;
    return (
      photo && (
        <ProofThumbnail
          storageKey={photo.storageKey}
          subject={`${name}'s work`}
          onPress={() => viewPhotos(photos, photo.storageKey)}
        />
      )
    );
  }

  // The rest of the screen already shows the user's own work.
  const hasOtherEnrollees = enrollees.some(({ id }) => id !== userId);
  return (
    <>
      {hasOtherEnrollees && (
        <ListSection
          title="Who's on it"
          items={enrollees}
          renderRow={enrollee => (
            <EnrolleeRow
              enrollee={enrollee}
              subtaskCount={task.subtasks.length}
              action={renderAction(enrollee)}
            />
          )}
        />
      )}
      {enrolleeIdToRelease !== null && (
        <WithdrawSheet
          task={task}
          enrolleeId={enrolleeIdToRelease}
          onClose={() => setEnrolleeIdToRelease(null)}
        />
      )}
    </>
  );
}
