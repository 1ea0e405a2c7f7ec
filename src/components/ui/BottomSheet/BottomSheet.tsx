import { useLayoutEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { OverlayPortal } from '../OverlayHost/OverlayPortal';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface BottomSheetProps extends SheetPanelProps {
  isVisible: boolean;
}

export function BottomSheet({ isVisible, ...panelProps }: BottomSheetProps): ReactElement | null {
  // Otherwise the keyboard would keep typing into a field that is covered or sliding away.
  useLayoutEffect(() => {
    if (!isVisible) return undefined;
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isVisible]);

  if (!isVisible) return null;
  return (
    <OverlayPortal onRequestClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </OverlayPortal>
  );
}
