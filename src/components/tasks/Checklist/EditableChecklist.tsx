import { listAttachedPhotos, type Task } from '@tallystar/domain';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement, ReactNode } from 'react';
import { useIsOnline } from '../../../hooks/common/useConnectivity';
import { useMyProgress } from '../../../hooks/enrollments/useMyProgress';
import { useProofViewer } from '../../../hooks/enrollments/useProofViewer';
import { useHaptics } from '../../../hooks/tasks/useHaptics';
import { useProgressWriter } from '../../../hooks/tasks/useProgressWriter';
import { usePhotoPrompt } from '../../media/PhotoPrompt/usePhotoPrompt';
import { Checkbox } from '../../ui/Checkbox/Checkbox';
import { DividedList } from '../../ui/DividedList/DividedList';
import { AddPhotoButton } from './AddPhotoButton';
import { AttachedPhoto } from './AttachedPhoto';
import {
  buildChecklistItem,
  getItemHint,
  getTaskPhotoRequirement,
  isPhotoMissing,
  type ChecklistItem,
} from './checklistItems';
import { TaskPhotoRow } from './TaskPhotoRow';

interface EditableChecklistProps {
  task: Task;
  /** Whether a photo of the whole task is offered although the task does not require one. */
  hasOptionalPhoto: boolean;
}

/** It does not wait for the stored progress, so that it also works offline without a cached copy. */
export function EditableChecklist({
  task,
  hasOptionalPhoto,
}: EditableChecklistProps): ReactElement {
  const isOnline = useIsOnline();
  const myProgress = useMyProgress(task.groupId, task);
  const progress = myProgress.getProgress(task.id);
  const writes = myProgress.getQueuedWrites(task.id);
  const playFeedback = useHaptics();
  const { setDone, attachPhoto, removePhoto } = useProgressWriter(task);
  const { requestPhoto, promptSheet } = usePhotoPrompt();
  const viewPhotos = useProofViewer(task.groupId);

  function choosePhoto({ id, title }: ChecklistItem): void {
    requestPhoto({
      title: 'Add a photo',
      subtitle: title,
      onPick: fileName => attachPhoto(id, fileName),
    });
  }

  function toggleSubtask(item: ChecklistItem): void {
    if (item.done || !isPhotoMissing(item)) {
      playFeedback('selection');
      void setDone(item.id, !item.done);
      return;
    }
    requestPhoto({
      title: 'This one needs a photo',
      subtitle: item.title,
      extraActions: [
        { label: 'Add photo later', icon: Clock, onPress: () => setDone(item.id, true) },
      ],
      onPick(fileName) {
        void setDone(item.id, true);
        void attachPhoto(item.id, fileName);
      },
    });
  }

  function renderPhoto(item: ChecklistItem): ReactNode {
    if (item.photoKey === null) {
      return (
        item.photoRequired && (
          <AddPhotoButton subject={item.title} onPress={() => choosePhoto(item)} />
        )
      );
    }
    return (
      <AttachedPhoto
        item={item}
        storageKey={item.photoKey}
        onView={storageKey => viewPhotos(listAttachedPhotos(task, progress), storageKey)}
        onReplace={() => choosePhoto(item)}
        onRemove={() => removePhoto(item.id)}
      />
    );
  }

  function renderSubtask(item: ChecklistItem): ReactElement {
    const hint = getItemHint(item);
    return (
      <Checkbox
        key={item.id}
        label={item.title}
        hint={hint?.text}
        hintTone={hint?.tone}
        isChecked={item.done}
        isStruckThrough={item.done && !hint}
        action={renderPhoto(item)}
        onChange={() => toggleSubtask(item)}
      />
    );
  }

  function renderTaskPhoto(item: ChecklistItem): ReactElement {
    const hint = getItemHint(item);
    return (
      <TaskPhotoRow
        subtitle={hint?.text}
        subtitleTone={hint?.tone}
        action={renderPhoto(item)}
        onAdd={item.photoKey === null ? () => choosePhoto(item) : undefined}
      />
    );
  }

  return (
    <>
      <DividedList>
        {task.subtasks.map(subtask =>
          renderSubtask(buildChecklistItem(subtask, progress, writes, isOnline)),
        )}
        {(task.photoRequired || hasOptionalPhoto) &&
          renderTaskPhoto(
            buildChecklistItem(getTaskPhotoRequirement(task), progress, writes, isOnline),
          )}
      </DividedList>
      {promptSheet}
    </>
  );
}
