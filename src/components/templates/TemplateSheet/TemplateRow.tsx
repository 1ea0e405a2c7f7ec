import type { TemplateFields } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { formatCount, formatRecurrenceLabel, joinDetails } from '../../../format';
import { CheckIndicator } from '../../ui/Checkbox/CheckIndicator';
import { EmojiTile } from '../../ui/EmojiTile/EmojiTile';
import { ListRow, type ListRowProps } from '../../ui/ListRow/ListRow';
import { StarPill } from '../../ui/StarPill/StarPill';

interface TemplateRowProps extends Pick<ListRowProps, 'subtitle' | 'disabled' | 'onPress'> {
  fields: TemplateFields;
  /** When defined, the row is a checkbox. */
  isChecked?: boolean;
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

export function TemplateRow({
  fields,
  isChecked,
  subtitle = summarizeTemplate(fields),
  disabled,
  onPress,
}: TemplateRowProps): ReactElement {
  const isCheckbox = isChecked !== undefined;
  return (
    <ListRow
      role={isCheckbox ? 'checkbox' : 'button'}
      isChecked={isChecked}
      title={fields.title}
      subtitle={subtitle}
      leading={
        <>
          {isCheckbox && <CheckIndicator isChecked={isChecked} isDimmed={disabled} />}
          <EmojiTile size="small" emoji={fields.emoji} />
        </>
      }
      trailing={<StarPill stars={'cost' in fields ? fields.cost : fields.stars} />}
      disabled={disabled}
      onPress={onPress}
    />
  );
}
