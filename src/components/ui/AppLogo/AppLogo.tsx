import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { StarIcon } from '../StarIcon/StarIcon';
import { buildStyles } from './AppLogo.styles';

const RADIUS_RATIO = 0.3;
const STAR_SIZE_RATIO = 0.56;

export function AppLogo({ size = 88 }: { size?: number }): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View
      aria-hidden
      style={[styles.logo, { width: size, height: size, borderRadius: size * RADIUS_RATIO }]}
    >
      <StarIcon size={size * STAR_SIZE_RATIO} />
    </View>
  );
}
