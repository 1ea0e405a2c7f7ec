import { useId, useLayoutEffect, type ReactNode } from 'react';
import { useOverlayRegistry } from '../../../hooks/ui/overlayContexts';

interface OverlayPortalProps {
  children: ReactNode;
  onRequestClose?: () => void;
}

/** Renders `children` in the `OverlayHost`, where only the contexts above the host are available. */
export function OverlayPortal({ children, onRequestClose }: OverlayPortalProps): null {
  const id = useId();
  const { upsertOverlay, closeOverlay } = useOverlayRegistry();

  useLayoutEffect(() => {
    upsertOverlay({ id, content: children, onRequestClose });
  }, [children, id, onRequestClose, upsertOverlay]);

  useLayoutEffect(() => () => closeOverlay(id), [closeOverlay, id]);

  return null;
}
