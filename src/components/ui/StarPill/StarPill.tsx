import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatNumber, formatStars } from '../../../format';
import { useAppTheme, useStyles } from '../../../theme';
import { AnimatedNumber } from '../AnimatedNumber/AnimatedNumber';
import { AppText, MAX_COMPACT_FONT_SCALE, type AppTextProps } from '../AppText/AppText';
import { StarIcon } from '../StarIcon/StarIcon';
import { buildStyles } from './StarPill.styles';

interface StarPillProps {
  stars: number;
  size?: 'small' | 'large';
  /** Off by default for `small`, since list rows are recycled for other items. */
  isAnimated?: boolean;
  accessibilityLabel?: string;
}

export function StarPill({
  stars,
  size = 'small',
  isAnimated = size === 'large',
  accessibilityLabel = formatStars(stars),
}: StarPillProps): ReactElement {
  const { sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  const isLarge = size === 'large';
  const textProps: AppTextProps = {
    variant: isLarge ? 'subheading' : 'captionStrong',
    tone: 'warning',
    maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
    style: isLarge && styles.largeCount,
  };

  return (
    <View
      accessible
      aria-label={accessibilityLabel}
      style={[styles.pill, isLarge && styles.largePill]}
    >
      <StarIcon size={isLarge ? sizes.icon : sizes.iconSmall} />
      {isAnimated ? (
        <AnimatedNumber {...textProps} value={stars} />
      ) : (
        <AppText {...textProps}>{formatNumber(stars)}</AppText>
      )}
    </View>
  );
}
