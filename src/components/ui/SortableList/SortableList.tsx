import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useStyles } from '../../../theme';
import { IconButton } from '../IconButton/IconButton';
import { clampTranslation, findTargetIndex, getShiftDirection } from './dragGeometry';
import { buildStyles } from './SortableList.styles';
import { SortableRow } from './SortableRow';

interface SortableListProps {
  rows: { key: string; handleLabel: string; content: ReactNode }[];
  onMove: (sourceIndex: number, targetIndex: number) => void;
  /** A tap on a handle, which should offer the moves to those who cannot drag. */
  onHandlePress: (index: number) => void;
}

interface Drag {
  sourceIndex: number;
  targetIndex: number;
  translationY: number;
  rowHeight: number;
}

/** Below the touch slop of a ScrollView, so that a drag on the handle does not scroll. */
const DRAG_THRESHOLD = 4;

/**
 * Rows of a `ListCard` that are reordered by dragging their handles. The drag is React state, not a
 * shared value, so that the drop applies the new order and clears the offsets in the same commit.
 */
export function SortableList({ rows, onMove, onHandlePress }: SortableListProps): ReactElement {
  const styles = useStyles(buildStyles);
  const heightsByKeyRef = useRef(new Map<string, number>());
  const isDroppingRef = useRef(false);
  const [drag, setDrag] = useState<Drag | null>(null);

  function computeDrag(sourceIndex: number, translationY: number): Drag {
    const rowHeights = rows.map(({ key }) => heightsByKeyRef.current.get(key) ?? 0);
    return {
      sourceIndex,
      targetIndex: findTargetIndex(rowHeights, sourceIndex, translationY),
      translationY: clampTranslation(rowHeights, sourceIndex, translationY),
      rowHeight: rowHeights[sourceIndex] ?? 0,
    };
  }

  function endDrag(): void {
    setDrag(null);
    // The handle follows the pointer, so the release that ends a drag can also press it.
    isDroppingRef.current = true;
    setTimeout(() => {
      isDroppingRef.current = false;
    }, 0);
  }

  function pressHandle(index: number): void {
    if (!isDroppingRef.current) {
      onHandlePress(index);
    }
  }

  function createDragGesture(index: number): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(({ translationY }) => setDrag(computeDrag(index, translationY)))
      .onEnd(({ translationY }, isCompleted) => {
        endDrag();
        if (isCompleted) {
          onMove(index, computeDrag(index, translationY).targetIndex);
        }
      });
  }

  function getRowOffset(index: number): number {
    if (!drag) {
      return 0;
    }
    return index === drag.sourceIndex
      ? drag.translationY
      : getShiftDirection(index, drag.sourceIndex, drag.targetIndex) * drag.rowHeight;
  }

  return (
    <View style={styles.list}>
      {rows.map(({ key, handleLabel, content }, index) => (
        <SortableRow
          key={key}
          handle={
            <IconButton
              icon={GripVertical}
              label={handleLabel}
              variant="plain"
              disabled={rows.length === 1}
              onPress={() => pressHandle(index)}
            />
          }
          gesture={createDragGesture(index)}
          offsetY={getRowOffset(index)}
          isDragged={drag?.sourceIndex === index}
          isOffsetAnimated={drag !== null && drag.sourceIndex !== index}
          hasDivider={drag === null && index > 0}
          onHeightChange={height => heightsByKeyRef.current.set(key, height)}
        >
          {content}
        </SortableRow>
      ))}
    </View>
  );
}
