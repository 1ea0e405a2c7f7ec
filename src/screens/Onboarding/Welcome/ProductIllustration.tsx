import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Avatar } from '../../../components/ui/Avatar/Avatar';
import { Card } from '../../../components/ui/Card/Card';
import { EmojiTile } from '../../../components/ui/EmojiTile/EmojiTile';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { SegmentedProgressBar } from '../../../components/ui/SegmentedProgressBar/SegmentedProgressBar';
import { StarIcon } from '../../../components/ui/StarIcon/StarIcon';
import { useAppTheme, useStyles } from '../../../theme';
import { buildStyles } from './ProductIllustration.styles';

interface ExampleTaskRowProps {
  emoji: string;
  title: string;
  details: string;
  trailing: ReactNode;
}

const STAR_ICON_SIZE = 13;
const EXAMPLE_SEGMENTS = [140, 110, 90, 40].map((value, colorIndex) => ({
  id: String(colorIndex),
  value,
  colorIndex,
}));

function ExampleTaskRow({ emoji, title, details, trailing }: ExampleTaskRowProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <ListRow
      title={title}
      leading={<EmojiTile emoji={emoji} size="small" />}
      subtitle={
        <View style={styles.details}>
          <StarIcon size={STAR_ICON_SIZE} />
          <AppText variant="caption" tone="secondary">
            {details}
          </AppText>
        </View>
      }
      trailing={trailing}
    />
  );
}

/** A picture of two tasks and a group reward. It is decorative, so screen readers skip it. */
export function ProductIllustration({ isCompact }: { isCompact: boolean }): ReactElement {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  return (
    <View aria-hidden style={styles.illustration}>
      <ListCard style={styles.taskCard}>
        <ExampleTaskRow
          emoji="🐈"
          title="Feed the cat"
          details="3 · earned"
          trailing={
            <View style={styles.checkCircle}>
              <Check size={sizes.icon} color={colors.onPrimary} />
            </View>
          }
        />
        {!isCompact && (
          <ExampleTaskRow
            emoji="🗑️"
            title="Take out the bins"
            details="5 · Leo’s turn"
            trailing={<Avatar name="Leo" colorIndex={1} avatarEmoji="🦊" size="small" />}
          />
        )}
      </ListCard>
      <Card style={styles.rewardCard}>
        <View style={styles.rewardRow}>
          <EmojiTile emoji="🎢" size="small" />
          <AppText variant="subheading" style={styles.rewardTitle}>
            {isCompact ? 'Theme park' : 'Theme park day'}
          </AppText>
          <AppText variant="caption" tone="secondary">
            <AppText variant="heading">380</AppText> / 500
          </AppText>
        </View>
        <SegmentedProgressBar label="Theme park day" segments={EXAMPLE_SEGMENTS} total={500} />
      </Card>
    </View>
  );
}
