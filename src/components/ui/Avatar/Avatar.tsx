import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { getMemberColor, useAppTheme, useStyles } from '../../../theme';
import { buildStyles } from './Avatar.styles';
import { getInitial } from './getInitial';

const DIAMETERS = { tiny: 22, small: 26, medium: 32, large: 44, huge: 72 };
const FONT_SIZE_RATIO = 0.44;
const ICON_SIZE_RATIO = 0.58;

type AvatarSize = keyof typeof DIAMETERS;

export interface AvatarIdentity {
  name: string;
  /** `null` draws the neutral avatar of a former member. */
  colorIndex: number | null;
}

interface AvatarProps extends AvatarIdentity {
  size?: AvatarSize;
}

/** Hidden from screen readers; the adjacent text or the parent's label supplies the name. */
export function Avatar({ name, colorIndex, size = 'medium' }: AvatarProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles(buildStyles);
  const diameter = DIAMETERS[size];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: diameter, height: diameter, backgroundColor: getMemberColor(colorIndex) },
      ]}
    >
      {colorIndex === null ? (
        <User size={diameter * ICON_SIZE_RATIO} color={colors.onSolid} />
      ) : (
        <Text
          allowFontScaling={false}
          style={[styles.initial, { fontSize: Math.round(diameter * FONT_SIZE_RATIO) }]}
        >
          {getInitial(name)}
        </Text>
      )}
    </View>
  );
}
