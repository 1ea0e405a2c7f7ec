import type { Reward, RewardStatus } from '@tallystar/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { REWARD_APPEARANCES } from '../../../components/rewards/RewardStatusBadge/rewardAppearances';
import { AppText } from '../../../components/ui/AppText/AppText';
import { EmojiTile } from '../../../components/ui/EmojiTile/EmojiTile';
import { HeroPanel } from '../../../components/ui/Hero/HeroPanel';
import { useStyles } from '../../../theme';
import { buildStyles } from './RewardDetail.styles';

interface RewardHeroProps {
  reward: Reward;
  status: RewardStatus;
  caption: string;
  children: ReactNode;
}

export function RewardHero({ reward, status, caption, children }: RewardHeroProps): ReactElement {
  const styles = useStyles(buildStyles);
  const { isDimmed } = REWARD_APPEARANCES[status];
  return (
    <HeroPanel>
      <View style={styles.centered}>
        <EmojiTile emoji={reward.emoji} size="large" variant="surface" isDimmed={isDimmed} />
        <View style={styles.titles}>
          <AppText role="heading" variant="title" tone="onTint" isCentered>
            {reward.title}
          </AppText>
          <AppText variant="caption" tone="onTint" isCentered>
            {caption}
          </AppText>
        </View>
      </View>
      {children}
    </HeroPanel>
  );
}
