import { createContext, useContext, type ReactNode } from 'react';

export interface Overlay {
  id: string;
  content: ReactNode;
  /** Defined for a modal overlay, which blocks touches and screen readers behind it. */
  onRequestClose?: () => void;
}

export interface ToastPlacement {
  /** `header` is at the top, between the first and the last button of the screen's header. */
  position: 'top' | 'header' | 'bottom';
  /** The height of the fixed controls below a `bottom` toast. */
  offset: number;
}

export interface OverlayRegistry {
  upsertOverlay: (overlay: Overlay) => void;
  /** Starts the exit transition, during which the overlay keeps its last content. */
  closeOverlay: (id: string) => void;
  removeOverlay: (id: string) => void;
  /** Asks every open sheet to close. Call it before navigating from outside a screen. */
  dismissSheets: () => void;
  setToastHeight: (height: number) => void;
  /** Returns the function that removes `placement`. */
  addToastPlacement: (placement: ToastPlacement) => () => void;
}

/** The state that keeps the toast, the sheets and the screen's controls from overlapping. */
interface OverlayLayout {
  hasOpenModal: boolean;
  /** 0 while no toast is visible. */
  toastHeight: number;
  toastPlacements: ToastPlacement[];
}

export const OverlayRegistryContext = createContext<OverlayRegistry | null>(null);

export const OverlayLayoutContext = createContext<OverlayLayout>({
  hasOpenModal: false,
  toastHeight: 0,
  toastPlacements: [],
});

/** False while the enclosing overlay runs its exit transition. */
export const OverlayOpenContext = createContext(true);

export function useOverlayRegistry(): OverlayRegistry {
  const registry = useContext(OverlayRegistryContext);
  if (!registry) throw new Error('useOverlayRegistry requires an OverlayHost ancestor');
  return registry;
}
