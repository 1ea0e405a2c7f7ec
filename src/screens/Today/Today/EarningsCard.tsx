import { getEarningSources } from '@tallystar/domain';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Easing, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { AppText } from '../../../components/ui/AppText/AppText';
import { ConfettiParticle } from '../../../components/ui/Celebration/ConfettiParticle';
import { StarIcon } from '../../../components/ui/StarIcon/StarIcon';
import { formatSignedNumber, formatStars } from '../../../format';
import { useUserId } from '../../../hooks/common/useUserId';
import { useQuery } from '../../../hooks/data/useQuery';
import { useMembers } from '../../../hooks/groups/useMembers';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { buildLedgerRangeQuery } from '../../../queries/todayQueries';
import { useStyles } from '../../../theme';
import { describeEarningSources } from './describeEarningSources';
import { buildStyles } from './EarningsCard.styles';
import type { GroupEarnings } from './useNewEarnings';

interface EarningsCardProps {
  earnings: GroupEarnings;
  groupLabel?: string;
  visitStartedAt: number;
}

/** A longer range of the ledger is not read, and the card shows only the amount. */
const MAX_DESCRIBED_ROW_COUNT = 20;
const STAR_ICON_SIZE = 40;
const CONFETTI_DURATION_MS = 2000;
const CONFETTI_PARTICLE_COUNT = 24;

function ConfettiBurst(): ReactElement[] {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = withTiming(1, { duration: CONFETTI_DURATION_MS, easing: Easing.linear });
  }, [progress]);
  return Array.from({ length: CONFETTI_PARTICLE_COUNT }, (_, index) => (
    <ConfettiParticle key={index} index={index} progress={progress} />
  ));
}

export function EarningsCard({
  earnings,
  groupLabel,
  visitStartedAt,
}: EarningsCardProps): ReactElement {
  const { groupId, stars, firstSequence, lastSequence } = earnings;
  const styles = useStyles(buildStyles);
  const isMotionReduced = useReducedMotion();
  const userId = useUserId();
  const { getMember } = useMembers(groupId);
  const { documents: entries } = useQuery(
    lastSequence - firstSequence < MAX_DESCRIBED_ROW_COUNT
      ? buildLedgerRangeQuery(groupId, userId, firstSequence, lastSequence)
      : null,
  );
  const sources = describeEarningSources(getEarningSources(entries), id => getMember(id).name);
  const isFromCurrentVisit = entries.length > 0 && entries.every(({ at }) => at > visitStartedAt);
  const period = isFromCurrentVisit ? 'while you were here' : 'since you were last here';
  const caption = groupLabel ? `in ${groupLabel} ${period}` : period;
  const announcement = `You earned ${formatStars(stars)}`;
  useAnnouncement([announcement]);

  return (
    <View
      accessible
      aria-label={[`${announcement} ${caption}`, sources].filter(Boolean).join(': ')}
      style={styles.card}
    >
      {!isMotionReduced && <ConfettiBurst key={stars} />}
      <View style={styles.amount}>
        <StarIcon size={STAR_ICON_SIZE} />
        <AppText variant="hero" tone="warning">
          {formatSignedNumber(stars)}
        </AppText>
      </View>
      <AppText variant="subheading" tone="warning" isCentered>
        {caption}
      </AppText>
      {sources !== '' && (
        <AppText tone="warning" isCentered>
          {sources}
        </AppText>
      )}
    </View>
  );
}
