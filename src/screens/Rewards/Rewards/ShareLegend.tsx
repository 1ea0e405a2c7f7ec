import { listLeadingShares, type Reward } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Avatar } from '../../../components/ui/Avatar/Avatar';
import { formatNumber, formatStars } from '../../../format';
import { useUserId } from '../../../hooks/common/useUserId';
import { useMembers } from '../../../hooks/groups/useMembers';
import { useStyles } from '../../../theme';
import { buildStyles } from './ShareLegend.styles';

const MAX_VISIBLE_SHARE_COUNT = 7;

/** The key to a group reward's progress bar. */
export function ShareLegend({ reward }: { reward: Reward }): ReactElement {
  const styles = useStyles(buildStyles);
  const { getMember } = useMembers(reward.groupId);
  const visibleShares = listLeadingShares(reward.shares, useUserId(), MAX_VISIBLE_SHARE_COUNT);
  const hiddenCount = reward.shares.length - visibleShares.length;
  return (
    <View style={styles.legend}>
      {visibleShares.map(({ userId, stars }) => {
        const member = getMember(userId);
        return (
          <View key={userId} style={styles.share}>
            <Avatar {...member} size="tiny" />
            <AppText variant="captionStrong" aria-label={`${member.label}, ${formatStars(stars)}`}>
              {formatNumber(stars)}
            </AppText>
          </View>
        );
      })}
      {hiddenCount > 0 && (
        <AppText variant="caption" tone="secondary">{`+${hiddenCount} more`}</AppText>
      )}
    </View>
  );
}
