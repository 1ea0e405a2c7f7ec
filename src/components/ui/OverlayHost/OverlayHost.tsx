import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import {
  OverlayLayoutContext,
  OverlayRegistryContext,
  type Overlay,
  type OverlayRegistry,
  type ToastPlacement,
} from '../../../hooks/ui/overlayContexts';
import { useStyles } from '../../../theme';
import { buildStyles } from './OverlayHost.styles';
import { OverlayLayer } from './OverlayLayer';

interface OverlayHostProps {
  children: ReactNode;
  /** Rendered above every overlay. */
  topLayer: ReactNode;
}

type MountedOverlay = Overlay & { isOpen: boolean };

/**
 * Renders overlays above `children` in the same view tree. React Native's `Modal` is unsuitable:
 * iOS cannot stack two, nor present a picker while one is dismissing, and it would cover toasts.
 */
export function OverlayHost({ children, topLayer }: OverlayHostProps): ReactElement {
  const styles = useStyles(buildStyles);
  const [overlays, setOverlays] = useState<MountedOverlay[]>([]);
  const openModals = overlays.filter(overlay => overlay.isOpen && overlay.onRequestClose);
  const hasOpenModal = openModals.length > 0;
  const coveredModals = openModals.slice(0, -1);
  const [toastHeight, setToastHeight] = useState(0);
  const [toastPlacements, setToastPlacements] = useState<ToastPlacement[]>([]);
  const layout = useMemo(
    () => ({ hasOpenModal, toastHeight, toastPlacements }),
    [hasOpenModal, toastHeight, toastPlacements],
  );

  const openModalsRef = useRef(openModals);
  useEffect(() => {
    openModalsRef.current = openModals;
  });

  const registry = useMemo<OverlayRegistry>(
    () => ({
      upsertOverlay: overlay => {
        const opened = { ...overlay, isOpen: true };
        setOverlays(current =>
          current.some(entry => entry.id === overlay.id)
            ? current.map(entry => (entry.id === overlay.id ? opened : entry))
            : [...current, opened],
        );
      },
      closeOverlay: id =>
        setOverlays(current =>
          current.map(entry => (entry.id === id ? { ...entry, isOpen: false } : entry)),
        ),
      removeOverlay: id => setOverlays(current => current.filter(entry => entry.id !== id)),
      dismissSheets: () => openModalsRef.current.forEach(modal => modal.onRequestClose?.()),
      setToastHeight,
      addToastPlacement: placement => {
        setToastPlacements(current => [...current, placement]);
        return () => setToastPlacements(current => current.filter(entry => entry !== placement));
      },
    }),
    [],
  );

  // The newest listener runs first, so subscribing on open takes precedence over the navigator.
  useEffect(() => {
    if (!hasOpenModal || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      openModalsRef.current.at(-1)?.onRequestClose?.();
      return true;
    });
    return () => subscription.remove();
  }, [hasOpenModal]);

  return (
    <OverlayRegistryContext value={registry}>
      <View aria-hidden={hasOpenModal} collapsable={false} style={styles.content}>
        {children}
      </View>
      <OverlayLayoutContext value={layout}>
        {overlays.map(overlay => (
          <OverlayLayer
            key={overlay.id}
            id={overlay.id}
            isOpen={overlay.isOpen}
            isModal={!!overlay.onRequestClose}
            isCovered={coveredModals.includes(overlay)}
          >
            {overlay.content}
          </OverlayLayer>
        ))}
        {topLayer}
      </OverlayLayoutContext>
    </OverlayRegistryContext>
  );
}
