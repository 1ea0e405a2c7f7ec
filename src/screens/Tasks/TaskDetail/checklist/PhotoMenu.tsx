import Camera from 'lucide-react-native/icons/camera';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '../../../../components/ui/ActionSheet/ActionSheet';
import { discardWrite } from '../../../../redux/writeQueue/discardWrite';
import { scheduleWrite } from '../../../../redux/writeQueue/enqueueWrite';
import { useQueueDispatch } from '../useQueueDispatch';
import { getItemHint, type ChecklistItem } from './checklistItems';

interface PhotoMenuProps {
  item: ChecklistItem;
  onView(): void;
  onReplace(): void;
  onRemove(): void;
  onClose(): void;
}

export function PhotoMenu({
  item,
  onView,
  onReplace,
  onRemove,
  onClose,
}: PhotoMenuProps): ReactElement {
  const updateQueue = useQueueDispatch();
  const { failedUpload } = item;
  const replaceAction = { label: 'Replace photo', icon: Camera, onPress: onReplace };
  const actions: SheetAction[] = failedUpload
    ? [
        {
          label: 'Retry upload',
          icon: RotateCw,
          onPress: () => updateQueue(scheduleWrite(failedUpload)),
        },
        replaceAction,
        {
          label: 'Discard photo',
          icon: Trash,
          isDestructive: true,
          onPress: () => updateQueue(discardWrite(failedUpload)),
        },
      ]
    : [
        { label: 'View photo', icon: Maximize2, onPress: onView },
        replaceAction,
        { label: 'Remove photo', icon: Trash, isDestructive: true, onPress: onRemove },
      ];
  return (
    <ActionSheet
      isVisible
      title={item.title}
      subtitle={getItemHint(item)?.text}
      actions={actions}
      onClose={onClose}
    />
  );
}
