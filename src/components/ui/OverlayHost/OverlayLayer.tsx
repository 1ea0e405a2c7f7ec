import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { OverlayOpenContext, useOverlayRegistry } from '../../../hooks/ui/overlayContexts';
import { useAppTheme, useStyles } from '../../../theme';
import { buildStyles } from './OverlayHost.styles';

interface OverlayLayerProps {
  id: string;
  isOpen: boolean;
  isModal: boolean;
  isCovered: boolean;
  children: ReactNode;
}

export function OverlayLayer({
  id,
  isOpen,
  isModal,
  isCovered,
  children,
}: OverlayLayerProps): ReactElement {
  const { durationsMs } = useAppTheme();
  const styles = useStyles(buildStyles);
  const { removeOverlay } = useOverlayRegistry();

  useEffect(() => {
    if (isOpen) return undefined;
    const timer = setTimeout(() => removeOverlay(id), durationsMs.normal);
    return () => clearTimeout(timer);
  }, [durationsMs, id, isOpen, removeOverlay]);

  return (
    <View
      aria-hidden={!isOpen || isCovered}
      collapsable={false}
      style={[styles.layer, !(isOpen && isModal) && styles.nonInteractive]}
    >
      <OverlayOpenContext value={isOpen}>{children}</OverlayOpenContext>
    </View>
  );
}
