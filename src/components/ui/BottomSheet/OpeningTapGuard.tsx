import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than a double tap, and shorter than reading a sheet. */
const DURATION_MS = 500;

/** Covers a new sheet, whose button or backdrop would take the second tap of a double tap. */
export function OpeningTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive ? (
    <View testID="sheet-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}
