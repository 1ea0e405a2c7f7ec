import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { useStyles } from '../../../theme';
import { buildStyles } from './EmojiTile.styles';

const TILE_SIZES = { small: 42, medium: 52, large: 64 };
const FONT_SIZE_RATIO = 0.54;
const RADIUS_RATIO = 0.3;

interface EmojiTileProps {
  emoji: string;
  size?: keyof typeof TILE_SIZES;
  /** `subtle` contrasts with a card; `surface` contrasts with a header or the screen background. */
  variant?: 'subtle' | 'surface';
  isDimmed?: boolean;
}

export function EmojiTile({
  emoji,
  size = 'medium',
  variant = 'subtle',
  isDimmed = false,
}: EmojiTileProps): ReactElement {
  const styles = useStyles(buildStyles);
  const tileSize = TILE_SIZES[size];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        styles[variant],
        isDimmed && styles.dimmed,
        { width: tileSize, height: tileSize, borderRadius: tileSize * RADIUS_RATIO },
      ]}
    >
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.emoji, { fontSize: tileSize * FONT_SIZE_RATIO }]}
      >
        {emoji}
      </Text>
    </View>
  );
}
