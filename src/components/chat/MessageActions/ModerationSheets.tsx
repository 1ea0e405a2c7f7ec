import type { ReportResult } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { useAsyncAction, type AsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useCommand } from '../../../hooks/actions/useCommand';
import { useServices } from '../../../hooks/common/useServices';
import { useUserId } from '../../../hooks/common/useUserId';
import { useMembers } from '../../../hooks/groups/useMembers';
import type { OutgoingMessage } from '../../../services/database/DatabaseService';
import { showToast } from '../../../toast/showToast';
import { CommandConfirmSheet } from '../../forms/CommandConfirmSheet/CommandConfirmSheet';

const REPORT_TITLES: Record<ReportResult['status'], string> = {
  recorded: 'Report sent',
  duplicate: "You've already reported this message",
  messageRemoved: 'This message was already removed',
};

export interface ModerationSheetProps {
  message: OutgoingMessage;
  onClose(): void;
}

interface ActionConfirmationProps<Input, Result> {
  title: string;
  message: string;
  confirmLabel: string;
  action: AsyncAction<[input: Input], Result>;
  input: Input;
  getSuccessTitle(result: Result): string;
  onClose(): void;
}

function ActionConfirmation<Input, Result>({
  action,
  input,
  getSuccessTitle,
  ...sheetProps
}: ActionConfirmationProps<Input, Result>): ReactElement {
  async function runAction(): Promise<void> {
    const outcome = await action.run(input);
    if (outcome.isSuccess) {
      sheetProps.onClose();
      showToast({ tone: 'success', title: getSuccessTitle(outcome.result) });
    }
  }

  return (
    <CommandConfirmSheet {...sheetProps} isDestructive command={action} onConfirm={runAction} />
  );
}

export function RemoveMessageSheet({ message, onClose }: ModerationSheetProps): ReactElement {
  const removal = useCommand('removeMessage', { errorDisplay: 'inline' });
  const verb = useUserId() === message.senderId ? 'Delete' : 'Remove';
  return (
    <ActionConfirmation
      title={`${verb} this message?`}
      message="It disappears for everyone in the group. This can't be undone."
      confirmLabel={verb}
      getSuccessTitle={() => 'Removed for everyone'}
      action={removal}
      input={{ groupId: message.groupId, messageId: message.id }}
      onClose={onClose}
    />
  );
}

export function ReportMessageSheet({ message, onClose }: ModerationSheetProps): ReactElement {
  const report = useCommand('reportMessage', { errorDisplay: 'inline' });
  return (
    <ActionConfirmation
      title="Report this message?"
      message="Your report goes to the Tallystar team and the group's admins. The sender won't be told, even if they're an admin."
      confirmLabel="Report"
      getSuccessTitle={({ status }) => REPORT_TITLES[status]}
      action={report}
      input={{ groupId: message.groupId, messageId: message.id }}
      onClose={onClose}
    />
  );
}

export function BlockSenderSheet({ message, onClose }: ModerationSheetProps): ReactElement {
  const { database } = useServices();
  const userId = useUserId();
  const { name } = useMembers(message.groupId).getMember(message.senderId);
  const blocking = useAsyncAction(
    (senderId: string) => database.updateProfileList(userId, 'blockedUserIds', senderId, true),
    { errorDisplay: 'inline', requiresConnection: true },
  );
  return (
    <ActionConfirmation
      title={`Block ${name}?`}
      message="You won't see their messages in any group, and they won't be told. You can unblock them in Profile."
      confirmLabel="Block"
      getSuccessTitle={() => `${name} is blocked`}
      action={blocking}
      input={message.senderId}
      onClose={onClose}
    />
  );
}
