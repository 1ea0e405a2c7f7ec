import { findRemoveMessageError, isMessageRemoved, type Message } from '@tallystar/domain';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactElement } from 'react';
import { RemoveMessageSheet } from '../../../components/chat/MessageActions/ModerationSheets';
import { ScrollableLoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { Screen } from '../../../components/common/Screen/Screen';
import { BottomActionBar } from '../../../components/ui/BottomActionBar/BottomActionBar';
import { Button } from '../../../components/ui/Button/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow/ButtonRow';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { FormScrollView } from '../../../components/ui/FormScrollView/FormScrollView';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { useCommand } from '../../../hooks/actions/useCommand';
import { useLateSuccessEffect } from '../../../hooks/actions/useLateSuccessEffect';
import { useOfflineReason } from '../../../hooks/common/useConnectivity';
import { useDocument } from '../../../hooks/data/useDocument';
import { useGroup } from '../../../hooks/groups/useGroup';
import type { RootScreenProps } from '../../../routes/routes';
import { ReportedMessageCard } from './ReportedMessageCard';

export function ReportedMessageScreen({
  navigation,
  route,
}: RootScreenProps<'ReportedMessage'>): ReactElement {
  const { groupId, messageId } = route.params;
  const { group, membership } = useGroup(groupId);
  const { document: message, ...messageState } = useDocument('messages', messageId, groupId);
  const offlineReason = useOfflineReason();
  const [messageToRemove, setMessageToRemove] = useState<Message | null>(null);
  const dismissal = useCommand('dismissReport');
  const removeError = message && membership && findRemoveMessageError(message, membership);
  const disabledReason = removeError
    ? 'Only an admin can keep or remove this message.'
    : offlineReason;

  function closeScreen(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }
  useLateSuccessEffect(dismissal, closeScreen);

  async function dismissReport(): Promise<void> {
    const outcome = await dismissal.run({ groupId, messageId });
    if (outcome.isSuccess) {
      closeScreen();
    }
  }

  function openChat({ channelType, channelId }: Message): void {
    const params = { reportedMessageId: messageId };
    if (channelType === 'task') {
      navigation.navigate('TaskChat', { groupId, taskId: channelId, ...params });
    } else {
      navigation.navigate('GroupHome', { groupId, screen: 'Chat', params });
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader title="Reported message" subtitle={group?.name} onBack={navigation.goBack} />
      }
    >
      {message && !isMessageRemoved(message) ? (
        <>
          <FormScrollView>
            <ReportedMessageCard message={message} />
            <Button
              label="Open the chat"
              variant="surface"
              icon={MessageCircle}
              onPress={() => openChat(message)}
            />
          </FormScrollView>
          <BottomActionBar hint={disabledReason}>
            <ButtonRow>
              <Button
                label="Keep"
                variant="tint"
                disabled={!!disabledReason}
                isLoading={dismissal.isRunning}
                onPress={dismissReport}
              />
              <Button
                label="Remove"
                variant="danger"
                disabled={!!disabledReason}
                onPress={() => setMessageToRemove(message)}
              />
            </ButtonRow>
          </BottomActionBar>
        </>
      ) : (
        <ScrollableLoadFallback state={messageState}>
          <EmptyState
            emoji="🧹"
            title="This message was removed"
            text="Nobody in the group can see it any more."
            actions={<Button label="Done" variant="tint" onPress={navigation.goBack} />}
          />
        </ScrollableLoadFallback>
      )}
      {messageToRemove && (
        <RemoveMessageSheet message={messageToRemove} onClose={() => setMessageToRemove(null)} />
      )}
    </Screen>
  );
}
