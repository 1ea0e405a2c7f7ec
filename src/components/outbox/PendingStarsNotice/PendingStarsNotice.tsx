import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { formatCount } from '../../../format';
import { useIsOnline } from '../../../hooks/common/useConnectivity';
import { usePendingStars } from '../../../hooks/outbox/usePendingStars';
import { Notice } from '../../ui/Notice/Notice';

interface PendingStarsNoticeProps {
  groupId: string;
  /** Without it, the notice covers every reward of the group. */
  rewardId?: string;
  style?: StyleProp<ViewStyle>;
}

/** The user's redemptions and contributions whose outcome is unknown. Renders nothing without one. */
export function PendingStarsNotice({
  groupId,
  rewardId,
  style,
}: PendingStarsNoticeProps): ReactElement | null {
  const stars = usePendingStars(groupId, rewardId);
  const isOnline = useIsOnline();
  if (stars === 0) {
    return null;
  }
  return (
    <Notice
      icon={Clock}
      title={`${formatCount(stars, 'star is', 'stars are')} waiting to be confirmed`}
      text={`${isOnline ? "We're checking now." : "We'll check when you're back online."} Nothing is counted twice.`}
      style={style}
    />
  );
}
