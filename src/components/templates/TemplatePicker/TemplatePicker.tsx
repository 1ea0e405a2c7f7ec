import type { Template, TemplateFields } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet/ConfirmSheet';
import { TemplateSheet } from '../TemplateSheet/TemplateSheet';

interface EditorTexts {
  title: string;
  description: string;
  subtasks?: { title: string }[];
}

interface TemplatePickerProps<Fields extends TemplateFields> {
  templates: Template<Fields>[];
  getTexts(): EditorTexts;
  onApply(fields: Fields): void;
}

function joinTexts({ title, description, subtasks = [] }: EditorTexts): string {
  return [title, description, ...subtasks.map(subtask => subtask.title)].join('').trim();
}

/** An editor's Templates button. It asks before a template replaces the user's own text. */
export function TemplatePicker<Fields extends TemplateFields>({
  templates,
  getTexts,
  onApply,
}: TemplatePickerProps<Fields>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [unconfirmedFields, setUnconfirmedFields] = useState<Fields | null>(null);

  function hasOwnText(): boolean {
    const text = joinTexts(getTexts());
    return text !== '' && templates.every(({ fields }) => joinTexts(fields) !== text);
  }

  function applyTemplate(fields: Fields): void {
    setUnconfirmedFields(null);
    onApply(fields);
  }

  return (
    <>
      <Button variant="text" label="Templates" onPress={() => setIsSheetVisible(true)} />
      <TemplateSheet
        isVisible={isSheetVisible}
        templates={templates}
        onSelect={fields => (hasOwnText() ? setUnconfirmedFields(fields) : applyTemplate(fields))}
        onClose={() => setIsSheetVisible(false)}
      />
      {unconfirmedFields && (
        <ConfirmSheet
          isVisible
          title={`Use “${unconfirmedFields.title}”?`}
          message="It replaces what you have typed here."
          confirmLabel="Use template"
          cancelLabel="Keep mine"
          onConfirm={() => applyTemplate(unconfirmedFields)}
          onClose={() => setUnconfirmedFields(null)}
        />
      )}
    </>
  );
}
