import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { OverlayLayoutContext, useOverlayRegistry, type ToastPlacement } from './overlayContexts';

/** Keeps toasts clear of the caller's controls while its screen is focused. */
export function useRequestToastPlacement({ position, offset }: ToastPlacement): void {
  const { addToastPlacement } = useOverlayRegistry();
  useFocusEffect(
    useCallback(
      () => addToastPlacement({ position, offset }),
      [addToastPlacement, offset, position],
    ),
  );
}

/** For a screen whose lowest row may be the next that the user reads or taps. */
export function useHeaderToasts(): void {
  useRequestToastPlacement({ position: 'header', offset: 0 });
}

/** Above the tallest bottom control, unless a sheet or the screen needs the bottom of the window. */
export function useToastPlacement(): ToastPlacement {
  const { hasOpenModal, toastPlacements } = useContext(OverlayLayoutContext);
  if (hasOpenModal) {
    return { position: 'top', offset: 0 };
  }
  return (
    toastPlacements.find(({ position }) => position !== 'bottom') ?? {
      position: 'bottom',
      offset: Math.max(0, ...toastPlacements.map(({ offset }) => offset)),
    }
  );
}
