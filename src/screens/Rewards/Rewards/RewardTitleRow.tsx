import type { Reward } from '@tallystar/domain';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { EmojiTile } from '../../../components/ui/EmojiTile/EmojiTile';
import { ListRow, type ListRowProps } from '../../../components/ui/ListRow/ListRow';
import { useIsNarrowWindow } from '../../../hooks/ui/useIsNarrowWindow';

interface RewardTitleRowProps extends Pick<ListRowProps, 'subtitle' | 'trailing'> {
  reward: Reward;
  isDimmed: boolean;
  isPinned: boolean;
}

/** The top row of a reward's card. */
export function RewardTitleRow({
  reward,
  isDimmed,
  isPinned,
  ...rowProps
}: RewardTitleRowProps): ReactElement {
  const tileSize = useIsNarrowWindow() ? 'small' : 'medium';
  return (
    <ListRow
      {...rowProps}
      isCompact
      leading={<EmojiTile emoji={reward.emoji} size={tileSize} isDimmed={isDimmed} />}
      title={reward.title}
      titleIcon={isPinned ? Pin : undefined}
      titleTone={isDimmed ? 'secondary' : 'default'}
      titleLineCount={3}
    />
  );
}
