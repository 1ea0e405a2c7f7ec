import type { ReactElement } from 'react';
import { View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';
import { useAppTheme, useStyles } from '../../../theme';
import { buildStyles } from './QrCode.styles';

interface QrCodeProps {
  value: string;
  /** Read by screen readers. */
  label: string;
  size?: number;
}

const DEFAULT_SIZE = 200;

/** Black on white in both color schemes, because some scanners cannot read an inverted code. */
export function QrCode({ value, label, size = DEFAULT_SIZE }: QrCodeProps): ReactElement {
  const { spacing } = useAppTheme();
  const styles = useStyles(buildStyles);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <QrCodeSvg value={value} size={size} quietZone={spacing.xl} />
    </View>
  );
}
