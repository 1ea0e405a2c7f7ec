import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStyles } from '../../../src/theme';
import type { DevServices } from '../createDevServices';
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

  return (
    <View style={styles.fill}>
      <View style={styles.fill} aria-hidden={isOpen} collapsable={false}>
        {children}
      </View>
      {isOpen ? (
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
