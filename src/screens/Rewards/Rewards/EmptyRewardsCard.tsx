import type { Reward } from '@tallystar/domain';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '../../../components/ui/Button/Button';
import { Card } from '../../../components/ui/Card/Card';
import { EmojiTile } from '../../../components/ui/EmojiTile/EmojiTile';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';

interface EmptyRewardsCardProps {
  groupId: string;
  type: Reward['type'];
  isAdmin: boolean;
}

const CONTENT_BY_TYPE = {
  group: {
    emoji: '🎡',
    title: 'No group rewards yet',
    adminText: 'Pick something big, and everyone chips in.',
    memberText: 'Ask an admin for something to save up for together.',
    buttonLabel: 'Add a group reward',
  },
  individual: {
    emoji: '🎁',
    title: 'No rewards yet',
    adminText: 'Give everyone something to spend their stars on.',
    memberText: "Tell an admin what you'd like to spend your stars on.",
    buttonLabel: 'Add a reward',
  },
};

export function EmptyRewardsCard({ groupId, type, isAdmin }: EmptyRewardsCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { emoji, title, adminText, memberText, buttonLabel } = CONTENT_BY_TYPE[type];
  return (
    <Card
      footer={
        isAdmin && (
          <Button
            variant={type === 'individual' ? 'primary' : 'tint'}
            icon={Plus}
            label={buttonLabel}
            onPress={() => navigation.navigate('RewardEditor', { groupId, type })}
          />
        )
      }
    >
      <ListRow
        isCompact
        leading={<EmojiTile emoji={emoji} />}
        title={title}
        subtitle={isAdmin ? adminText : memberText}
      />
    </Card>
  );
}
