import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet/ActionSheet';
import { IconButton } from '../../components/IconButton/IconButton';
import type { TaskFormApi } from './taskFormValues';

interface SubtaskHandleProps {
  form: TaskFormApi;
  index: number;
  rowCount: number;
  onMove: (targetIndex: number) => void;
}

/** The drag handle. A tap opens a menu that moves the row without dragging. */
export function SubtaskHandle({ form, index, rowCount, onMove }: SubtaskHandleProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const moves = [
    { label: 'Move to top', icon: ArrowUpToLine, targetIndex: 0 },
    { label: 'Move up', icon: ArrowUp, targetIndex: Math.max(index - 1, 0) },
    { label: 'Move down', icon: ArrowDown, targetIndex: Math.min(index + 1, rowCount - 1) },
    { label: 'Move to bottom', icon: ArrowDownToLine, targetIndex: rowCount - 1 },
  ].filter(({ targetIndex }) => targetIndex !== index);

  function moveRow(targetIndex: number): void {
    onMove(targetIndex);
    AccessibilityInfo.announceForAccessibility(`Now subtask ${targetIndex + 1} of ${rowCount}`);
  }

  return (
    <>
      <IconButton
        icon={GripVertical}
        label={`Reorder subtask ${index + 1}`}
        variant="plain"
        disabled={moves.length === 0}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <ActionSheet
          isVisible
          title={form.getValues(`subtasks.${index}.title`).trim() || 'New subtask'}
          subtitle={`Subtask ${index + 1} of ${rowCount}`}
          actions={moves.map(({ targetIndex, ...action }) => ({
            ...action,
            onPress: () => moveRow(targetIndex),
          }))}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
