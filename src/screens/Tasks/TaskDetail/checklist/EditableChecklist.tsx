import { listAttachedPhotos, type Task } from '@tallystar/domain';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement, ReactNode } from 'react';
import { LoadFallback } from '../../../../components/common/LoadFallback/LoadFallback';
import { usePhotoPrompt } from '../../../../components/media/PhotoPrompt/usePhotoPrompt';
import { Checkbox } from '../../../../components/ui/Checkbox/Checkbox';
import { ListCard } from '../../../../components/ui/ListCard/ListCard';
import { useIsOnline } from '../../../../hooks/common/useConnectivity';
import { useMyProgress } from '../../../../hooks/enrollments/useMyProgress';
import { useProofViewer } from '../../../../hooks/enrollments/useProofViewer';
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
import { useProgressWriter } from './useProgressWriter';

export function EditableChecklist({ task }: { task: Task }): ReactElement {
  const isOnline = useIsOnline();
  const myProgress = useMyProgress(task.groupId);
  const progress = myProgress.getProgress(task.id);
  const writes = myProgress.getQueuedWrites(task.id);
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
      setDone(item.id, !item.done);
      return;
    }
    requestPhoto({
      title: 'This one needs a photo',
      subtitle: item.title,
      extraActions: [
        { label: 'Add photo later', icon: Clock, onPress: () => setDone(item.id, true) },
      ],
      onPick(fileName) {
        setDone(item.id, true);
        attachPhoto(item.id, fileName);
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

  if (myProgress.status !== 'ready') {
    return <LoadFallback state={myProgress} />;
  }
  return (
    <>
      <ListCard>
        {task.subtasks.map(subtask =>
          renderSubtask(buildChecklistItem(subtask, progress, writes, isOnline)),
        )}
        {renderTaskPhoto(
          buildChecklistItem(getTaskPhotoRequirement(task), progress, writes, isOnline),
        )}
      </ListCard>
      {promptSheet}
    </>
  );
}
