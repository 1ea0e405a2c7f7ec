import type { ReminderTarget } from '@tallystar/domain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { Card } from '../../../components/ui/Card/Card';
import { EmojiTile } from '../../../components/ui/EmojiTile/EmojiTile';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { describeTargetTime, prependGroupName } from '../../../format';
import type { TargetSnapshot } from '../../../redux/reminders/targetSelectors';
import { TargetPickerSheet } from './TargetPickerSheet';

interface TargetFieldProps {
  target: ReminderTarget | null;
  snapshot: TargetSnapshot;
  now: number;
  onChange: (target: ReminderTarget) => void;
}

const PROMPT_TEXTS = { title: 'Choose a task or reward', subtitle: 'From any of your groups' };
const LOADING_TEXTS = { title: 'Loading…', subtitle: 'Tap to choose something else' };

export function TargetField({
  target,
  snapshot: { document, groupName },
  now,
  onChange,
}: TargetFieldProps): ReactElement {
  const [isPickerVisible, setIsPickerVisible] = useState(target === null);
  const row =
    target && document
      ? {
          leading: <EmojiTile emoji={document.emoji} />,
          title: document.title,
          subtitle: prependGroupName(
            groupName,
            describeTargetTime(target.targetType, document, now),
          ),
        }
      : {
          leading: <IconTile icon={ListChecks} />,
          ...(target && document === undefined ? LOADING_TEXTS : PROMPT_TEXTS),
        };

  return (
    <>
      <Card
        accessibilityLabel={`Remind me about: ${row.title}, ${row.subtitle}`}
        onPress={() => setIsPickerVisible(true)}
      >
        <ListRow {...row} isCompact hasChevron titleLineCount={2} />
      </Card>
      {isPickerVisible && (
        <TargetPickerSheet
          selectedId={target?.targetId}
          now={now}
          onSelect={onChange}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
}
