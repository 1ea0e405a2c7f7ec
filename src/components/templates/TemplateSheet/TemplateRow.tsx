import type { TemplateFields } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { formatCount, formatRecurrenceLabel, joinDetails } from '../../../format';
import { EmojiTile } from '../../ui/EmojiTile/EmojiTile';
import { ListRow } from '../../ui/ListRow/ListRow';
import { StarPill } from '../../ui/StarPill/StarPill';

interface TemplateRowProps {
  fields: TemplateFields;
  onPress: () => void;
}

function summarizeTemplate(fields: TemplateFields): string {
  if ('cost' in fields) {
    return fields.type === 'group' ? 'Everyone chips in' : 'For one person';
  }
  return joinDetails(
    fields.schedule && formatRecurrenceLabel(fields.schedule),
    fields.subtasks.length > 0 && formatCount(fields.subtasks.length, 'subtask'),
    fields.photoRequired && 'photo',
  );
}

export function TemplateRow({ fields, onPress }: TemplateRowProps): ReactElement {
  return (
    <ListRow
      title={fields.title}
      subtitle={summarizeTemplate(fields)}
      leading={<EmojiTile size="small" emoji={fields.emoji} />}
      trailing={<StarPill stars={'cost' in fields ? fields.cost : fields.stars} />}
      onPress={onPress}
    />
  );
}
