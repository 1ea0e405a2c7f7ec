import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../../../theme';
import { AppText } from '../AppText/AppText';
import { buildStyles } from './SectionTitle.styles';

interface SectionTitleProps {
  title: string;
  /** `overline` is the small capitals label in the primary color. */
  variant?: 'heading' | 'overline';
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionTitle({
  title,
  variant = 'heading',
  trailing,
  style,
}: SectionTitleProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View style={[styles.row, style]}>
      <AppText
        role="heading"
        variant={variant}
        tone={variant === 'overline' ? 'primary' : 'default'}
        style={styles.title}
      >
        {title}
      </AppText>
      {trailing}
    </View>
  );
}
