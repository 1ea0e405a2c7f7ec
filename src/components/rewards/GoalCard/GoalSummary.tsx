import type { Reward } from '@tallystar/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles, type TextTone } from '../../../theme';
import { AppText } from '../../ui/AppText/AppText';
import { EmojiTile } from '../../ui/EmojiTile/EmojiTile';
import { buildStyles } from './GoalSummary.styles';

interface GoalSummaryProps {
  reward: Reward;
  caption: string;
  titleTone?: TextTone;
  captionTone: TextTone;
  /** The progress bar. */
  children: ReactNode;
}

export function GoalSummary({
  reward,
  caption,
  titleTone,
  captionTone,
  children,
}: GoalSummaryProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.row}>
      <EmojiTile emoji={reward.emoji} size="small" />
      <View style={styles.body}>
        <View style={styles.heading}>
          <AppText variant="subheading" tone={titleTone} numberOfLines={2} style={styles.title}>
            {reward.title}
          </AppText>
          <AppText variant="caption" tone={captionTone}>
            {caption}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
}
