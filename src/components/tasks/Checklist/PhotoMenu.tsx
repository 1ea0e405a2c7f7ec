import Camera from 'lucide-react-native/icons/camera';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { ProgressWrite } from '../../../hooks/enrollments/progressWrites';
import { useEntryActions } from '../../../hooks/outbox/useEntryActions';
import { hasUnusablePhoto } from '../../../redux/outbox/outboxEntry';
import { ActionSheet } from '../../ui/ActionSheet/ActionSheet';
import { getItemHint, type ChecklistItem } from './checklistItems';

interface PhotoMenuProps {
  item: ChecklistItem;
  onView(): void;
  onReplace(): void;
  onRemove(): void;
  onClose(): void;
}

function FailedUploadMenu({
  item,
  entry,
  onReplace,
  onClose,
}: PhotoMenuProps & { entry: ProgressWrite }): ReactElement {
  const { retry, discard } = useEntryActions(entry);
  const retryAction = { label: 'Retry upload', icon: RotateCw, onPress: retry };
  return (
    <ActionSheet
      isVisible
      title={item.title}
      subtitle={getItemHint(item)?.text}
      actions={[
        ...(hasUnusablePhoto(entry) ? [] : [retryAction]),
        { label: 'Replace photo', icon: Camera, onPress: onReplace },
        { label: 'Discard photo', icon: Trash, isDestructive: true, onPress: discard },
      ]}
      onClose={onClose}
    />
  );
}

export function PhotoMenu(props: PhotoMenuProps): ReactElement {
  const { item, onView, onReplace, onRemove, onClose } = props;
  if (item.failedUpload) {
    return <FailedUploadMenu {...props} entry={item.failedUpload} />;
  }
  return (
    <ActionSheet
      isVisible
      title={item.title}
      subtitle={getItemHint(item)?.text}
      actions={[
        { label: 'View photo', icon: Maximize2, onPress: onView },
        { label: 'Replace photo', icon: Camera, onPress: onReplace },
        { label: 'Remove photo', icon: Trash, isDestructive: true, onPress: onRemove },
      ]}
      onClose={onClose}
    />
  );
}
