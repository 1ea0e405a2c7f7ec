import type { GroupType } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { EmojiTile } from '../../../components/ui/EmojiTile/EmojiTile';
import { FormScrollView } from '../../../components/ui/FormScrollView/FormScrollView';
import { ListRow } from '../../../components/ui/ListRow/ListRow';

const OPTIONS: { type: GroupType; emoji: string; title: string; text: string }[] = [
  { type: 'family', emoji: '🧸', title: 'A family', text: 'Daily routines for each child' },
  { type: 'flatShare', emoji: '🛋️', title: 'A flat', text: 'Take turns, with no approvals' },
  { type: 'club', emoji: '⚽', title: 'A club', text: 'Jobs that members sign up for' },
];

export function GroupTypeStep({ onSelect }: { onSelect(type: GroupType): void }): ReactElement {
  return (
    <FormScrollView>
      {OPTIONS.map(({ type, emoji, title, text }) => (
        <Card key={type} accessibilityLabel={`${title}, ${text}`} onPress={() => onSelect(type)}>
          <ListRow
            isCompact
            leading={<EmojiTile emoji={emoji} size="large" />}
            title={title}
            subtitle={text}
            hasChevron
          />
        </Card>
      ))}
      <AppText variant="caption" tone="secondary" isCentered>
        We’ll suggest tasks and rewards to match.
      </AppText>
    </FormScrollView>
  );
}
