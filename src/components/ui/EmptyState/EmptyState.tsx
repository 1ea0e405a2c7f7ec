import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStyles } from '../../../theme';
import { AppText } from '../AppText/AppText';
import { buildStyles } from './EmptyState.styles';

interface EmptyStateProps {
  emoji: string;
  title: string;
  text?: string;
  actions?: ReactNode;
}

/** In a shorter window, the full-size illustration pushes the actions behind the tab bar. */
const MIN_REGULAR_HEIGHT = 700;

export function EmptyState({ emoji, title, text, actions }: EmptyStateProps): ReactElement {
  const styles = useStyles(buildStyles);
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <View aria-hidden style={[styles.illustration, isCompact && styles.compactIllustration]}>
        <AppText
          variant={isCompact ? 'display' : 'hero'}
          allowFontScaling={false}
          style={styles.emoji}
        >
          {emoji}
        </AppText>
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {!!text && (
        <AppText tone="secondary" isCentered>
          {text}
        </AppText>
      )}
      {!!actions && (
        <View style={[styles.actions, isCompact && styles.compactActions]}>{actions}</View>
      )}
    </View>
  );
}
