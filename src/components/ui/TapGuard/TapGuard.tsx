import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than the gap between the two taps of a double tap, and shorter than reading a sheet. */
export const TAP_GUARD_DURATION_MS = 500;

/**
 * Covers its parent, so that the second tap of a double tap cannot reach a control that has just
 * appeared. The controls do not look disabled. It must be the last child.
 */
export function TapGuard({ isActive }: { isActive: boolean }): ReactElement | null {
  return isActive ? (
    <View testID="tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}
