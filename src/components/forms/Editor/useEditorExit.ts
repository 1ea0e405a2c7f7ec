import { useRef, useState, type ReactElement } from 'react';
import {
  useLateSuccessEffect,
  type CommandState,
} from '../../../hooks/actions/useLateSuccessEffect';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { showToast } from '../../../toast/showToast';
import { useDiscardGuard } from '../DiscardGuard/useDiscardGuard';

interface EditorExitOptions<Edit> {
  form: { getValues(): { title: string }; formState: { isDirty: boolean } };
  /** The command that `saveEdit` runs. */
  command: CommandState;
  /** Resolves to the document's id, or to null when it was not saved. */
  saveEdit(edit: Edit): Promise<string | null>;
  openDetail(documentId: string): void;
}

interface EditorExit<Edit> {
  discardSheet: ReactElement;
  /** The editor stays on screen during its exit transition, where a tap would save a duplicate. */
  isSaved: boolean;
  /** Calls `openDetail` after the save, or shows a toast if the user has left the editor. */
  saveAndExit(edit: Edit): Promise<void>;
}

export function useEditorExit<Edit>({
  form,
  command,
  saveEdit,
  openDetail,
}: EditorExitOptions<Edit>): EditorExit<Edit> {
  const navigation = useAppNavigation();
  const isSaving = command.isRunning || command.error?.code === 'OUTCOME_UNKNOWN';
  const { discardSheet, allowLeaving } = useDiscardGuard(form.formState.isDirty, isSaving);
  const [isSaved, setIsSaved] = useState(false);
  // The values are serialized, since the form changes its nested values in place.
  const lastSaveRef = useRef<{ edit: Edit; valuesJson: string }>(null);

  async function saveAndExit(edit: Edit): Promise<void> {
    const values = form.getValues();
    lastSaveRef.current = { edit, valuesJson: JSON.stringify(values) };
    const documentId = await saveEdit(edit);
    if (documentId === null) {
      return;
    }
    setIsSaved(true);
    allowLeaving();
    if (navigation.isFocused()) {
      openDetail(documentId);
    } else {
      showToast({ tone: 'success', title: `“${values.title.trim()}” was saved` });
    }
  }

  // Saving the same edit again returns its stored outcome. Newer values keep the editor open.
  useLateSuccessEffect(command, () => {
    const lastSave = lastSaveRef.current;
    if (lastSave?.valuesJson === JSON.stringify(form.getValues())) {
      void saveAndExit(lastSave.edit);
    }
  });

  return { discardSheet, isSaved, saveAndExit };
}
