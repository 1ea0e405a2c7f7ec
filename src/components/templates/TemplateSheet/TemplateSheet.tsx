import type { Template, TemplateFields } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { BottomSheet } from '../../ui/BottomSheet/BottomSheet';
import { TemplateList } from './TemplateList';

interface TemplateSheetProps<Fields extends TemplateFields> {
  isVisible: boolean;
  templates: Template<Fields>[];
  onSelect: (fields: Fields) => void;
  /** Also called just before `onSelect`. */
  onClose: () => void;
}

/** Picks the one template that fills an editor. */
export function TemplateSheet<Fields extends TemplateFields>({
  isVisible,
  templates,
  onSelect,
  onClose,
}: TemplateSheetProps<Fields>): ReactElement {
  function selectTemplate(fields: Fields): void {
    onClose();
    onSelect(fields);
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Templates"
      subtitle="Pick one, then make it your own."
      hasList
      onClose={onClose}
    >
      <TemplateList templates={templates} onSelect={selectTemplate} />
    </BottomSheet>
  );
}
