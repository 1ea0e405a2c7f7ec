import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../theme';
import { AppText } from '../AppText/AppText';
import { buildStyles } from './EmptyState.styles';

interface EmptyStateProps {
  emoji: string;
  title: string;
  text?: string;
  actions?: ReactNode;
}

export function EmptyState({ emoji, title, text, actions }: EmptyStateProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        <AppText variant="hero" allowFontScaling={false} style={styles.emoji}>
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
      {!!actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}
