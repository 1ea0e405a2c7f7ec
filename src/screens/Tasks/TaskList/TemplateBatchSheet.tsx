import type { Template, TemplateFields } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { SaveErrorNotice } from '../../../components/forms/SaveErrorNotice/SaveErrorNotice';
import { TemplateList } from '../../../components/templates/TemplateSheet/TemplateList';
import { TemplateRow } from '../../../components/templates/TemplateSheet/TemplateRow';
import { BottomSheet } from '../../../components/ui/BottomSheet/BottomSheet';
import { Button } from '../../../components/ui/Button/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow/ButtonRow';
import { FieldMessage } from '../../../components/ui/FieldMessage/FieldMessage';
import { formatCount } from '../../../format';
import { useOfflineReason } from '../../../hooks/common/useConnectivity';
import { showToast } from '../../../toast/showToast';
import { useTemplateBatch } from './useTemplateBatch';

interface TemplateBatchSheetProps {
  groupId: string;
  subject: 'task' | 'reward';
  templates: Template<TemplateFields>[];
  onOpenEditor: () => void;
  /** Also called just before `onOpenEditor`. */
  onClose: () => void;
}

/** Adds several templates to the group as they are. It is open for as long as it is mounted. */
export function TemplateBatchSheet({
  groupId,
  subject,
  templates,
  onOpenEditor,
  onClose,
}: TemplateBatchSheetProps): ReactElement {
  const offlineReason = useOfflineReason();
  const { selectedIds, addedIds, toggleTemplate, addition } = useTemplateBatch(groupId, templates);
  const selectedCount = selectedIds.length;

  async function addSelection(): Promise<void> {
    const { isSuccess } = await addition.run();
    if (isSuccess) {
      showToast({
        tone: 'success',
        title: `${formatCount(addedIds.length + selectedCount, subject)} added`,
      });
      onClose();
    }
  }

  function openEditor(): void {
    onClose();
    onOpenEditor();
  }

  function renderRow({ id, fields }: Template<TemplateFields>): ReactElement {
    const isAdded = addedIds.includes(id);
    return (
      <TemplateRow
        key={id}
        fields={fields}
        subtitle={isAdded ? 'Added' : undefined}
        isChecked={isAdded || selectedIds.includes(id)}
        disabled={isAdded || addition.isRunning}
        onPress={() => toggleTemplate(id)}
      />
    );
  }

  return (
    <BottomSheet
      isVisible
      title={`Pick your first ${subject}s`}
      subtitle="Tick a few now, and edit them later."
      hasList
      onClose={onClose}
      footer={
        <>
          {addition.error && (
            <SaveErrorNotice groupId={groupId} error={addition.error} onNavigate={onClose} />
          )}
          <FieldMessage hint={offlineReason} />
          <ButtonRow isLastWide>
            <Button
              variant="tint"
              label="Write my own"
              disabled={addition.isRunning}
              onPress={openEditor}
            />
            <Button
              label={selectedCount === 0 ? 'Add' : `Add ${formatCount(selectedCount, subject)}`}
              isLoading={addition.isRunning}
              disabled={selectedCount === 0 || !!offlineReason}
              onPress={addSelection}
            />
          </ButtonRow>
        </>
      }
    >
      <TemplateList templates={templates} renderRow={renderRow} />
    </BottomSheet>
  );
}
