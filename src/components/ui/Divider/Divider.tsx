import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { buildStyles } from './Divider.styles';

export function Divider(): ReactElement {
  const styles = useStyles(buildStyles);
  return <View style={styles.divider} />;
}
