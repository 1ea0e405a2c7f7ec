import type { ReactElement } from 'react';
import { CheckIndicator } from '../../../components/ui/Checkbox/CheckIndicator';
import { EmojiTile } from '../../../components/ui/EmojiTile/EmojiTile';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import type { TemplateBatch, TemplateStatus } from '../../../hooks/onboarding/useTemplateBatch';

interface TemplateCheckboxProps {
  batch: TemplateBatch;
  template: { title: string; emoji: string };
  details: string;
  /** Disables the row unless it is already selected. */
  isLimitReached?: boolean;
}

const STATUS_LABELS: Partial<Record<TemplateStatus, string>> = {
  pending: 'Adding…',
  added: 'Added',
};

export function TemplateCheckbox({
  batch,
  template: { title, emoji },
  details,
  isLimitReached = false,
}: TemplateCheckboxProps): ReactElement {
  const status = batch.getStatus(title);
  const canToggle = status === 'selected' || (status === 'available' && !isLimitReached);
  return (
    <ListRow
      role="checkbox"
      isChecked={status !== 'available'}
      leading={<EmojiTile size="small" emoji={emoji} />}
      title={title}
      subtitle={STATUS_LABELS[status] ?? details}
      trailing={<CheckIndicator isChecked={status !== 'available'} isDimmed={!canToggle} />}
      disabled={!canToggle || batch.isAdding}
      onPress={() => batch.toggleTemplate(title)}
    />
  );
}
