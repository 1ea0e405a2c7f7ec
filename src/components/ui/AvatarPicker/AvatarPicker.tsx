import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { AppPressable } from '../AppPressable/AppPressable';
import { AppText } from '../AppText/AppText';
import { Avatar } from '../Avatar/Avatar';
import { getInitial } from '../Avatar/getInitial';
import { AVATAR_EMOJIS } from './avatarEmojis';
import { buildStyles } from './AvatarPicker.styles';

interface AvatarPickerProps {
  name: string;
  colorIndex: number | null;
  /** Null selects the initial of `name`. */
  value: string | null;
  onChange(avatarEmoji: string | null): void;
}

/** Gives the first option an initial until a name is typed. */
const PLACEHOLDER_NAME = 'A';

export function AvatarPicker({
  name,
  colorIndex,
  value,
  onChange,
}: AvatarPickerProps): ReactElement {
  const styles = useStyles(buildStyles);
  const shownName = name.trim() || PLACEHOLDER_NAME;
  return (
    <View role="radiogroup" aria-label="Avatar" style={styles.grid}>
      {[null, ...AVATAR_EMOJIS].map(emoji => (
        <AppPressable
          key={emoji ?? 'initial'}
          role="radio"
          aria-label={emoji ?? 'Initial'}
          aria-checked={emoji === value}
          onPress={() => onChange(emoji)}
          style={styles.cell}
        >
          {emoji === value ? (
            <Avatar name={shownName} colorIndex={colorIndex} avatarEmoji={emoji} size="large" />
          ) : (
            <AppText variant="title" allowFontScaling={false}>
              {emoji ?? getInitial(shownName)}
            </AppText>
          )}
        </AppPressable>
      ))}
    </View>
  );
}
