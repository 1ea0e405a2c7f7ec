import type { StarShare } from '@tallystar/domain';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MemberAvatar } from '../../../components/common/MemberAvatar/MemberAvatar';
import { AppPressable } from '../../../components/ui/AppPressable/AppPressable';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { EmojiTile } from '../../../components/ui/EmojiTile/EmojiTile';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { SegmentedProgressBar } from '../../../components/ui/SegmentedProgressBar/SegmentedProgressBar';
import { StarPill } from '../../../components/ui/StarPill/StarPill';
import { formatStars } from '../../../format';
import { formatPercent } from '../../../format/formatPercent';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useAppTheme, useStyles } from '../../../theme';
import { CollapsibleRows } from './CollapsibleRows';
import { buildStyles } from './Insights.styles';

function StarShareRow({ membership, earnedStars, fraction, rank }: StarShare): ReactElement {
  const { groupId, userId, displayName } = membership;
  const { colors, sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  return (
    <AppPressable
      aria-label={`Rank ${rank}, ${displayName}, ${formatStars(earnedStars)} earned, ${formatPercent(fraction)}`}
      onPress={() => navigation.navigate('MemberDetail', { groupId, userId })}
      style={styles.shareRow}
    >
      <MemberAvatar member={membership} />
      <View style={styles.shareName}>
        <AppText variant="subheading" numberOfLines={1} style={styles.shrinkingText}>
          {displayName}
        </AppText>
        {rank === 1 && earnedStars > 0 && (
          <Trophy size={sizes.iconSmall} color={colors.starOutline} />
        )}
      </View>
      <AppText variant="caption" tone="secondary">
        {formatPercent(fraction)}
      </AppText>
      <View aria-hidden style={styles.shareStars}>
        <StarPill stars={earnedStars} />
      </View>
    </AppPressable>
  );
}

export function StarShareCard({ shares }: { shares: StarShare[] }): ReactElement {
  if (shares.every(({ earnedStars }) => earnedStars === 0)) {
    return (
      <Card>
        <ListRow
          isCompact
          leading={<EmojiTile emoji="🏆" />}
          title="No stars earned"
          subtitle="Approved tasks and bonuses count here."
        />
      </Card>
    );
  }
  const segments = shares
    .filter(({ earnedStars }) => earnedStars > 0)
    .map(({ membership: { id, colorIndex }, earnedStars }) => ({
      id,
      colorIndex,
      value: earnedStars,
    }));
  return (
    <Card>
      <View aria-hidden>
        <SegmentedProgressBar
          label="Stars earned"
          segments={segments}
          total={segments.reduce((sum, { value }) => sum + value, 0)}
        />
      </View>
      <CollapsibleRows
        rows={shares}
        getUserId={({ membership }) => membership.userId}
        renderRow={share => <StarShareRow key={share.membership.id} {...share} />}
      />
    </Card>
  );
}
