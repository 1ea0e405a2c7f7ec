import { findRemoveMessageError, isMessageRemoved, MAX_BLOCKED_USERS } from '@tallystar/domain';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ComponentType, type ReactElement } from 'react';
import { truncateText } from '../../../format/truncateText';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useBlockedUserIds } from '../../../hooks/chat/useBlockedUserIds';
import { useAppDispatch } from '../../../hooks/common/storeHooks';
import { useOfflineReason } from '../../../hooks/common/useConnectivity';
import { useServices } from '../../../hooks/common/useServices';
import { useUserId } from '../../../hooks/common/useUserId';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useMembers } from '../../../hooks/groups/useMembers';
import { discardEntry } from '../../../redux/outbox/discardEntry';
import type { OutgoingMessage } from '../../../services/database/DatabaseService';
import { showToast } from '../../../toast/showToast';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet/ActionSheet';
import type { MessageEntry } from '../MessageBubble/MessageBubble';
import {
  BlockSenderSheet,
  RemoveMessageSheet,
  ReportMessageSheet,
  type ModerationSheetProps,
} from './ModerationSheets';

const EXCERPT_LENGTH = 80;

interface MessageActionsProps {
  groupId: string;
  /** The selected message. The menu is closed without one. */
  entry: MessageEntry | undefined;
  onClose(): void;
}

interface Confirmation {
  Sheet: ComponentType<ModerationSheetProps>;
  message: OutgoingMessage;
}

/** The long press menu of a message, and the confirmations that follow it. */
export function MessageActions({ groupId, entry, onClose }: MessageActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { clipboard } = useServices();
  const userId = useUserId();
  const { membership } = useGroup(groupId);
  const { getMember } = useMembers(groupId);
  const offlineReason = useOfflineReason();
  const blockLimitReason =
    useBlockedUserIds().length >= MAX_BLOCKED_USERS
      ? `You can block up to ${MAX_BLOCKED_USERS} people. Unblock someone in Profile first.`
      : undefined;
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const discarding = useAsyncAction((entryId: string) => dispatch(discardEntry(entryId)));
  const copying = useAsyncAction(async (text: string) => {
    await clipboard.copyText(text);
    showToast({ tone: 'success', title: 'Copied' });
  });

  function listActions({ message, outboxEntry }: MessageEntry): SheetAction[] {
    const isOwn = message.senderId === userId;
    const actions: SheetAction[] = [];

    function addConfirmedAction(
      action: Omit<SheetAction, 'onPress'>,
      Sheet: Confirmation['Sheet'],
      disabledReason = offlineReason,
    ): void {
      actions.push({
        ...action,
        disabledReason,
        onPress: () => setConfirmation({ Sheet, message }),
      });
    }

    if (message.text !== '') {
      actions.push({ label: 'Copy', icon: Copy, onPress: () => copying.run(message.text) });
    }
    if (outboxEntry && outboxEntry.status !== 'sent') {
      const onPress = (): void => void discarding.run(outboxEntry.id);
      actions.push({ label: "Don't send", icon: Trash, isDestructive: true, onPress });
    }
    if (!isOwn) {
      addConfirmedAction({ label: 'Report', icon: Flag }, ReportMessageSheet);
    }
    if (!outboxEntry && membership && !findRemoveMessageError(message, membership)) {
      const label = isOwn ? 'Delete' : 'Remove for everyone';
      addConfirmedAction({ label, icon: Trash, isDestructive: true }, RemoveMessageSheet);
    }
    if (!isOwn) {
      const label = `Block ${getMember(message.senderId).name}`;
      addConfirmedAction(
        { label, icon: Ban, isDestructive: true },
        BlockSenderSheet,
        blockLimitReason,
      );
    }
    return actions;
  }

  return (
    <>
      {entry && !isMessageRemoved(entry.message) && (
        <ActionSheet
          isVisible
          title={
            entry.message.senderId === userId
              ? 'Your message'
              : `Message from ${getMember(entry.message.senderId).name}`
          }
          subtitle={truncateText(entry.message.text, EXCERPT_LENGTH)}
          actions={listActions(entry)}
          onClose={onClose}
        />
      )}
      {confirmation && (
        <confirmation.Sheet message={confirmation.message} onClose={() => setConfirmation(null)} />
      )}
    </>
  );
}
