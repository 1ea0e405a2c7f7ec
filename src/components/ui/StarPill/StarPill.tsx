import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatNumber, formatStars } from '../../../format';
import { useAppTheme, useStyles } from '../../../theme';
import { AnimatedNumber } from '../AnimatedNumber/AnimatedNumber';
import { AppText, MAX_COMPACT_FONT_SCALE } from '../AppText/AppText';
import { StarIcon } from '../StarIcon/StarIcon';
import { buildStyles } from './StarPill.styles';

interface StarPillProps {
  stars: number;
  /** Only `large` animates: `small` is for list rows, which are recycled for other items. */
  size?: 'small' | 'large';
  accessibilityLabel?: string;
}

const COUNT_TEXT_PROPS = {
  tone: 'warning',
  maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
} as const;

export function StarPill({
  stars,
  size = 'small',
  accessibilityLabel = formatStars(stars),
}: StarPillProps): ReactElement {
  const { sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  const isLarge = size === 'large';

  return (
    <View
      accessible
      aria-label={accessibilityLabel}
      style={[styles.pill, isLarge && styles.largePill]}
    >
      <StarIcon size={isLarge ? sizes.icon : sizes.iconSmall} />
      {isLarge ? (
        <AnimatedNumber
          {...COUNT_TEXT_PROPS}
          variant="subheading"
          value={stars}
          style={styles.largeCount}
        />
      ) : (
        <AppText {...COUNT_TEXT_PROPS} variant="captionStrong">
          {formatNumber(stars)}
        </AppText>
      )}
    </View>
  );
}
