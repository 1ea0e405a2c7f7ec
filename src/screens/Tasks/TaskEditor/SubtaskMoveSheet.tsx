import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ActionSheet } from '../../../components/ui/ActionSheet/ActionSheet';

interface SubtaskMoveSheetProps {
  subtaskTitle: string;
  index: number;
  rowCount: number;
  onMove: (sourceIndex: number, targetIndex: number) => void;
  onClose: () => void;
}

/** Moves a subtask without dragging. It is open for as long as it is mounted. */
export function SubtaskMoveSheet({
  subtaskTitle,
  index,
  rowCount,
  onMove,
  onClose,
}: SubtaskMoveSheetProps): ReactElement {
  const moves = [
    { label: 'Move to top', icon: ArrowUpToLine, targetIndex: 0 },
    { label: 'Move up', icon: ArrowUp, targetIndex: Math.max(index - 1, 0) },
    { label: 'Move down', icon: ArrowDown, targetIndex: Math.min(index + 1, rowCount - 1) },
    { label: 'Move to bottom', icon: ArrowDownToLine, targetIndex: rowCount - 1 },
  ].filter(({ targetIndex }) => targetIndex !== index);

  function moveRow(targetIndex: number): void {
    onMove(index, targetIndex);
    AccessibilityInfo.announceForAccessibility(`Now subtask ${targetIndex + 1} of ${rowCount}`);
  }

  return (
    <ActionSheet
      isVisible
      title={subtaskTitle.trim() || 'New subtask'}
      subtitle={`Subtask ${index + 1} of ${rowCount}`}
      actions={moves.map(({ targetIndex, ...action }) => ({
        ...action,
        onPress: () => moveRow(targetIndex),
      }))}
      onClose={onClose}
    />
  );
}
