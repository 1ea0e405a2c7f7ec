import type { ReactElement } from 'react';
import { View } from 'react-native';
import QrCodeSvg from 'react-qr-code';
import { useStyles } from '../../../theme';
import { buildStyles } from './QrCode.styles';

interface QrCodeProps {
  value: string;
  /** Read by screen readers. */
  label: string;
}

const CODE_SIZE = 168;

/** Black on white in both color schemes, because some scanners cannot read an inverted code. */
export function QrCode({ value, label }: QrCodeProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <QrCodeSvg value={value} size={CODE_SIZE} level="M" />
    </View>
  );
}
