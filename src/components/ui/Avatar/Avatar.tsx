import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { getMemberColor, useAppTheme, useStyles } from '../../../theme';
import { buildStyles } from './Avatar.styles';
import { getInitial } from './getInitial';

const DIAMETERS = { tiny: 22, small: 26, medium: 32, large: 44, extraLarge: 64, huge: 72 };
const INITIAL_SIZE_RATIO = 0.44;
const EMOJI_SIZE_RATIO = 0.56;
const ICON_SIZE_RATIO = 0.58;

export type AvatarSize = keyof typeof DIAMETERS;

export interface AvatarIdentity {
  name: string;
  /** `null` draws the neutral avatar of a former member. */
  colorIndex: number | null;
  /** Replaces the initial of `name`. */
  avatarEmoji?: string | null;
}

interface AvatarProps extends AvatarIdentity {
  size?: AvatarSize;
}

/** Hidden from screen readers; the adjacent text or the parent's label supplies the name. */
export function Avatar({
  name,
  colorIndex,
  avatarEmoji,
  size = 'medium',
}: AvatarProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles(buildStyles);
  const diameter = DIAMETERS[size];
  const fontSize = Math.round(diameter * (avatarEmoji ? EMOJI_SIZE_RATIO : INITIAL_SIZE_RATIO));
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
        <Text allowFontScaling={false} style={[styles.glyph, { fontSize }]}>
          {avatarEmoji ?? getInitial(name)}
        </Text>
      )}
    </View>
  );
}
