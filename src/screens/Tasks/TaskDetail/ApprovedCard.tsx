import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { StarIcon } from '../../../components/ui/StarIcon/StarIcon';
import { formatStars } from '../../../format';
import { useStyles } from '../../../theme';
import { buildStyles } from './ApprovedCard.styles';

const SIDE_STAR_SIZE = 30;
const CENTER_STAR_SIZE = 56;

interface ApprovedCardProps {
  stars: number;
  caption: string;
}

export function ApprovedCard({ stars, caption }: ApprovedCardProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View accessible style={styles.card}>
      <View aria-hidden style={styles.stars}>
        <StarIcon size={SIDE_STAR_SIZE} />
        <StarIcon size={CENTER_STAR_SIZE} />
        <StarIcon size={SIDE_STAR_SIZE} />
      </View>
      <AppText variant="title" tone="warning" isCentered>
        {`You earned ${formatStars(stars)}`}
      </AppText>
      <AppText variant="caption" tone="warning" isCentered>
        {caption}
      </AppText>
    </View>
  );
}
