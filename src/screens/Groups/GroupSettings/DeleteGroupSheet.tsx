import { matchesGroupName, type Group } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { CommandConfirmSheet } from '../../../components/forms/CommandConfirmSheet/CommandConfirmSheet';
import { TextField } from '../../../components/ui/TextField/TextField';
import { useCommand } from '../../../hooks/actions/useCommand';
import { showToast } from '../../../toast/showToast';
import { OutstandingItemList } from './OutstandingItemList';
import { useOutstandingItems } from './useOutstandingItems';

interface DeleteGroupSheetProps {
  group: Group;
  isPremium: boolean;
  onClose: () => void;
}

const CONSEQUENCE =
  "Its tasks, rewards, chats, photos and stars are erased for everyone, along with any child profiles. This can't be undone.";

export function DeleteGroupSheet({
  group,
  isPremium,
  onClose,
}: DeleteGroupSheetProps): ReactElement {
  const [typedName, setTypedName] = useState('');
  const outstandingItems = useOutstandingItems(group.id);
  const deleteGroup = useCommand('deleteGroup', { errorDisplay: 'inline' });
  // Above the keyboard, a small phone has no room for both the list and the field.
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);

  async function confirmDeletion(): Promise<void> {
    const outcome = await deleteGroup.run({ groupId: group.id });
    if (outcome.isSuccess) {
      showToast({ tone: 'success', title: 'Group deleted' });
      onClose();
    }
  }

  return (
    <CommandConfirmSheet
      command={deleteGroup}
      title={`Delete ${group.name}?`}
      message={isPremium ? `${CONSEQUENCE} It doesn't cancel your subscription.` : CONSEQUENCE}
      confirmLabel="Delete group"
      isDestructive
      isConfirmDisabled={
        outstandingItems.status !== 'ready' || !matchesGroupName(typedName, group.name)
      }
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      {!isKeyboardVisible && !group.isDeleting && <OutstandingItemList {...outstandingItems} />}
      <TextField
        label="Type the group name to confirm"
        value={typedName}
        onChangeText={setTypedName}
        autoCorrect={false}
        returnKeyType="done"
      />
    </CommandConfirmSheet>
  );
}
