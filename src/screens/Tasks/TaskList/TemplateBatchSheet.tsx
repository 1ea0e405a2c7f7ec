import type { Group, Template, TemplateFields } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { SaveErrorNotice } from '../../../components/forms/SaveErrorNotice/SaveErrorNotice';
import { TemplateList } from '../../../components/templates/TemplateSheet/TemplateList';
import { TemplateRow } from '../../../components/templates/TemplateSheet/TemplateRow';
import { AppText } from '../../../components/ui/AppText/AppText';
import { BottomSheet } from '../../../components/ui/BottomSheet/BottomSheet';
import { Button } from '../../../components/ui/Button/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow/ButtonRow';
import { FieldMessage } from '../../../components/ui/FieldMessage/FieldMessage';
import { formatCount } from '../../../format';
import { useOfflineReason } from '../../../hooks/common/useConnectivity';
import { showToast } from '../../../toast/showToast';
import { useTemplateBatch } from './useTemplateBatch';

interface TemplateBatchSheetProps {
  group: Group;
  subject: 'task' | 'reward';
  templates: Template<TemplateFields>[];
  onOpenEditor: () => void;
  /** Also called just before `onOpenEditor`. */
  onClose: () => void;
}

/** Adds several templates to the group as they are. It is open for as long as it is mounted. */
export function TemplateBatchSheet({
  group,
  subject,
  templates,
  onOpenEditor,
  onClose,
}: TemplateBatchSheetProps): ReactElement {
  const offlineReason = useOfflineReason();
  const { selectedIds, addedIds, toggleTemplate, addSelection, isAdding, error } = useTemplateBatch(
    group,
    templates,
  );
  const selectedCount = selectedIds.length;

  async function addSelectionAndClose(): Promise<void> {
    if (await addSelection()) {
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
        disabled={isAdded || isAdding}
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
          {error && addedIds.length > 0 && (
            <AppText variant="label" isCentered>
              {`Added ${addedIds.length} of ${formatCount(addedIds.length + selectedCount, subject)}`}
            </AppText>
          )}
          {error && <SaveErrorNotice groupId={group.id} error={error} onNavigate={onClose} />}
          <FieldMessage hint={offlineReason} />
          <ButtonRow isLastWide>
            <Button variant="tint" label="Write my own" disabled={isAdding} onPress={openEditor} />
            <Button
              label={selectedCount === 0 ? 'Add' : `Add ${formatCount(selectedCount, subject)}`}
              isLoading={isAdding}
              disabled={selectedCount === 0 || !!offlineReason}
              onPress={addSelectionAndClose}
            />
          </ButtonRow>
        </>
      }
    >
      <TemplateList templates={templates} renderRow={renderRow} />
    </BottomSheet>
  );
}
