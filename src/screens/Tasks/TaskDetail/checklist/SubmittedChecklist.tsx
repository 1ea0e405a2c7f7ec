import type { Submission } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { TaskPhotoRow } from '../../../../components/tasks/Checklist/TaskPhotoRow';
import { ProofThumbnail } from '../../../../components/tasks/ProofThumbnail/ProofThumbnail';
import { CheckIndicator } from '../../../../components/ui/Checkbox/CheckIndicator';
import { ListCard } from '../../../../components/ui/ListCard/ListCard';
import { ListRow } from '../../../../components/ui/ListRow/ListRow';
import { getProofLabel, useProofViewer } from '../../../../hooks/enrollments/useProofViewer';

interface SubmittedChecklistProps {
  groupId: string;
  submission: Submission;
}

/** The work as it was submitted, whatever has been edited in the task since. */
export function SubmittedChecklist({
  groupId,
  submission: { subtasks, photos },
}: SubmittedChecklistProps): ReactElement | null {
  const viewPhotos = useProofViewer(groupId);

  function renderPhoto(subtaskId: string | null): ReactElement | undefined {
    const photo = photos.find(candidate => candidate.subtaskId === subtaskId);
    return (
      photo && (
        <ProofThumbnail
          storageKey={photo.storageKey}
          subject={getProofLabel(photo)}
          onPress={() => viewPhotos(photos, photo.storageKey)}
        />
      )
    );
  }

  const taskPhoto = renderPhoto(null);
  if (subtasks.length === 0 && !taskPhoto) {
    return null;
  }
  return (
    <ListCard>
      {subtasks.map(({ id, title }) => (
        <ListRow
          key={id}
          title={title}
          accessibilityLabel={`${title}, done`}
          leading={<CheckIndicator isChecked />}
          action={renderPhoto(id)}
        />
      ))}
      {taskPhoto && <TaskPhotoRow action={taskPhoto} />}
    </ListCard>
  );
}
