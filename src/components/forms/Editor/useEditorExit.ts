import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { showToast } from '../../../toast/showToast';
import { useDiscardGuard } from '../DiscardGuard/useDiscardGuard';

interface EditorExit {
  discardSheet: ReactElement;
  /** The editor stays on screen during its exit transition, where a tap would save a duplicate. */
  isSaved: boolean;
  /** Calls `openDetail`, or shows a toast if the user left the editor during the request. */
  exitAfterSave(savedTitle: string, openDetail: () => void): void;
}

export function useEditorExit(isDirty: boolean, isSaving: boolean): EditorExit {
  const navigation = useAppNavigation();
  const { discardSheet, allowLeaving } = useDiscardGuard(isDirty, isSaving);
  const [isSaved, setIsSaved] = useState(false);

  function exitAfterSave(savedTitle: string, openDetail: () => void): void {
    setIsSaved(true);
    allowLeaving();
    if (navigation.isFocused()) {
      openDetail();
    } else {
      showToast({ tone: 'success', title: `“${savedTitle}” was saved` });
    }
  }

  return { discardSheet, isSaved, exitAfterSave };
}
