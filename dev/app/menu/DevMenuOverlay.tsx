import { useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStyles } from '../../../src/theme';
import type { DevServices } from '../createDevServices';
import { getDevSettings, subscribeToDevSettings } from '../devSettings';
import { DevMenu } from './DevMenu';
import { buildStyles } from './DevMenu.styles';

interface DevMenuOverlayProps {
  services: DevServices;
  children: ReactNode;
}

/** Adds a handle at the right edge of `children`, which opens the menu over them. */
export function DevMenuOverlay({ services, children }: DevMenuOverlayProps): ReactElement {
  const styles = useStyles(buildStyles);
  const [isOpen, setIsOpen] = useState(false);
  const { isAppClosed } = useSyncExternalStore(subscribeToDevSettings, getDevSettings);

  return (
    <View style={styles.fill}>
      <View style={styles.fill} aria-hidden={isOpen} collapsable={false}>
        {!isAppClosed && children}
      </View>
      {isOpen || isAppClosed ? (
        <View style={StyleSheet.absoluteFill}>
          <DevMenu services={services} onClose={() => setIsOpen(false)} />
        </View>
      ) : (
        <Pressable
          role="button"
          aria-label="Dev menu"
          style={styles.handle}
          onPress={() => setIsOpen(true)}
        >
          <View style={styles.handleBar} />
        </Pressable>
      )}
    </View>
  );
}
