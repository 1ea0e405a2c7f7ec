import {
  canRevokeOwnApproval,
  findApproval,
  findRecordCompletionError,
  getEnrollmentId,
  isUnsubmittedState,
  type Task,
} from '@tallystar/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement, ReactNode } from 'react';
import { GuardedButton } from '../../../../components/enrollments/GuardedButton/GuardedButton';
import { MarkDoneButton } from '../../../../components/enrollments/MarkDoneButton/MarkDoneButton';
import { UndoApprovalButton } from '../../../../components/enrollments/UndoApprovalButton/UndoApprovalButton';
import { ProofThumbnail } from '../../../../components/tasks/ProofThumbnail/ProofThumbnail';
import { IconButton } from '../../../../components/ui/IconButton/IconButton';
import { useAppNavigation } from '../../../../hooks/common/useAppNavigation';
import { useUserId } from '../../../../hooks/common/useUserId';
import { useProofViewer } from '../../../../hooks/enrollments/useProofViewer';
import { useGroup } from '../../../../hooks/groups/useGroup';
import type { EnrollmentTarget } from '../../../../hooks/ledger/enrollmentTarget';
import { useOverlayRegistry } from '../../../../hooks/ui/overlayContexts';
import { useIsNarrowWindow } from '../../../../hooks/ui/useIsNarrowWindow';
import { EnrolleeRow } from './EnrolleeRow';
import { MarkDoneIconButton } from './MarkDoneIconButton';
import { OfferButton } from './OfferButton';
import { useEnrolleeMenu } from './useEnrolleeMenu';
import type { Enrollee } from './useEnrollees';

interface EnrolleeRows {
  renderEnrollee(enrollee: Enrollee): ReactElement;
  /** The caller renders this. */
  menuSheets: ReactNode;
}

/** A hook, because a row can render inside a sheet, which has no navigation context. */
export function useEnrolleeRows(task: Task, now: number): EnrolleeRows {
  const { groupId, id: taskId, title } = task;
  const navigation = useAppNavigation();
  const { dismissSheets } = useOverlayRegistry();
  const myUserId = useUserId();
  const { group, isAdmin } = useGroup(groupId);
  const CompletionButton = useIsNarrowWindow() ? MarkDoneIconButton : MarkDoneButton;
  const viewPhotos = useProofViewer(groupId);
  const { openMenu, menuSheets } = useEnrolleeMenu(task);
  const isArchived = task.status === 'archived';
  const getTarget = (userId: string): EnrollmentTarget => ({ groupId, taskId, userId, title });

  function openApprovals(userId: string): void {
    dismissSheets();
    navigation.navigate(
      'Approvals',
      { groupId, enrollmentId: getEnrollmentId(taskId, userId) },
      { pop: true },
    );
  }

  function renderUnsubmittedActions(enrollee: Enrollee): ReactElement {
    const { id, name } = enrollee;
    const canRecordCompletion =
      isAdmin && id !== myUserId && group && !findRecordCompletionError(task, id, myUserId, group);
    return (
      <>
        {id === myUserId && <OfferButton task={task} now={now} />}
        {canRecordCompletion && (
          <CompletionButton target={getTarget(id)} accessibilityLabel={`Mark done for ${name}`} />
        )}
        {isAdmin && !isArchived && (
          <IconButton
            icon={Ellipsis}
            label={`Options for ${name}`}
            variant="subtle"
            onPress={() => openMenu(enrollee)}
          />
        )}
      </>
    );
  }

  function renderSubmittedActions({ id, name, photos }: Enrollee): ReactElement {
    const approval = findApproval(task, id);
    const isMine = id === myUserId;
    const canRevoke = !isArchived && (isAdmin || (isMine && canRevokeOwnApproval(task, id, now)));
    const [photo] = photos;
    return (
      <>
        {photo && !isMine && (
          <ProofThumbnail
            storageKey={photo.storageKey}
            subject={`${name}'s work`}
            onPress={() => viewPhotos(photos, photo.storageKey)}
          />
        )}
        {approval && canRevoke && (
          <UndoApprovalButton
            target={getTarget(id)}
            submissionNumber={approval.submissionNumber}
            accessibilityLabel={`Undo for ${name}`}
          />
        )}
        {!approval && isAdmin && !isMine && (
          <GuardedButton
            label="Review"
            accessibilityLabel={`Review ${name}'s work`}
            size="small"
            variant="tint"
            onPress={() => openApprovals(id)}
          />
        )}
      </>
    );
  }

  return {
    renderEnrollee: enrollee => (
      <EnrolleeRow
        key={enrollee.id}
        enrollee={enrollee}
        task={task}
        now={now}
        actions={
          isUnsubmittedState(enrollee.state)
            ? renderUnsubmittedActions(enrollee)
            : renderSubmittedActions(enrollee)
        }
      />
    ),
    menuSheets,
  };
}
