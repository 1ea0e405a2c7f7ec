import type { RewardStatus } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge/Badge';
import { REWARD_APPEARANCES } from './rewardAppearances';

export function RewardStatusBadge({ status }: { status: RewardStatus }): ReactElement {
  const { label, tone, icon } = REWARD_APPEARANCES[status];
  return <Badge label={label} tone={tone} icon={icon} />;
}
