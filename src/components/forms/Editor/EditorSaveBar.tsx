import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import type { CommandState } from '../../../hooks/actions/useLateSuccessEffect';
import { useOfflineReason } from '../../../hooks/common/useConnectivity';
import { useGroup } from '../../../hooks/groups/useGroup';
import { BottomActionBar } from '../../ui/BottomActionBar/BottomActionBar';
import { Button } from '../../ui/Button/Button';
import { SaveErrorNotice } from '../SaveErrorNotice/SaveErrorNotice';

export interface EditorSaveState {
  command: CommandState;
  /** The rule of the task, reward or plan that prevents saving. */
  blockingReason: string | undefined;
}

interface EditorSaveBarProps {
  groupId: string;
  subject: 'task' | 'reward';
  state: EditorSaveState;
  isSaved: boolean;
  onSave(): void;
}

/** The Save button of the form in the enclosing `FormProvider`, with what prevents saving. */
export function EditorSaveBar({
  groupId,
  subject,
  state: { command, blockingReason },
  isSaved,
  onSave,
}: EditorSaveBarProps): ReactElement {
  const { membership, isAdmin } = useGroup(groupId);
  const offlineReason = useOfflineReason();
  const { isSubmitted, errors } = useFormState();
  // An invalid field can be scrolled out of view.
  const hasInvalidFields = isSubmitted && Object.keys(errors).length > 0;
  const disabledReason =
    membership && !isAdmin
      ? `Only admins can save ${subject}s.`
      : (blockingReason ?? offlineReason);

  return (
    <BottomActionBar
      hint={disabledReason ?? (hasInvalidFields ? 'Fix the marked fields to save.' : undefined)}
      hintTone={disabledReason ? 'secondary' : 'danger'}
    >
      {command.error && !blockingReason && (
        <SaveErrorNotice groupId={groupId} error={command.error} onNavigate={command.clearError} />
      )}
      <Button
        label={`Save ${subject}`}
        isLoading={command.isRunning}
        disabled={isSaved || !!disabledReason}
        onPress={onSave}
      />
    </BottomActionBar>
  );
}
