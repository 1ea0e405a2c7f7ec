import { createContext, useContext, type ReactNode } from 'react';

export interface Overlay {
  id: string;
  content: ReactNode;
  /** Defined for a modal overlay, which blocks touches and screen readers behind it. */
  onRequestClose?: () => void;
}

export interface OverlayRegistry {
  upsertOverlay: (overlay: Overlay) => void;
  /** Starts the exit transition, during which the overlay keeps its last content. */
  closeOverlay: (id: string) => void;
  removeOverlay: (id: string) => void;
  /** Asks every open sheet to close. Call it before navigating from outside a screen. */
  dismissSheets: () => void;
  setToastHeight: (height: number) => void;
}

/** What the toast and the sheets need to know of each other in order not to overlap. */
interface OverlayLayout {
  hasOpenModal: boolean;
  /** 0 while no toast is visible. */
  toastHeight: number;
}

export const OverlayRegistryContext = createContext<OverlayRegistry | null>(null);

export const OverlayLayoutContext = createContext<OverlayLayout>({
  hasOpenModal: false,
  toastHeight: 0,
});

/** False while the enclosing overlay runs its exit transition. */
export const OverlayOpenContext = createContext(true);

export function useOverlayRegistry(): OverlayRegistry {
  const registry = useContext(OverlayRegistryContext);
  if (!registry) throw new Error('useOverlayRegistry requires an OverlayHost ancestor');
  return registry;
}
