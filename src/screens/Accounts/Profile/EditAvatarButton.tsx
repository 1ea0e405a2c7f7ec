import Smile from 'lucide-react-native/icons/smile';
import { useState, type ReactElement } from 'react';
import { useUserIdentity } from '../../../components/accounts/UserAvatar/useUserIdentity';
import { CommandFormSheet } from '../../../components/forms/CommandFormSheet/CommandFormSheet';
import { AvatarPicker } from '../../../components/ui/AvatarPicker/AvatarPicker';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { useCommand } from '../../../hooks/actions/useCommand';

export function EditAvatarButton(): ReactElement {
  const identity = useUserIdentity();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [selectedEmoji, setSelectedEmoji] = useState<string | null>(null);
  const setAvatarEmoji = useCommand('setAvatarEmoji', { errorDisplay: 'inline' });

  function openSheet(): void {
    setSelectedEmoji(identity.avatarEmoji);
    setIsSheetVisible(true);
  }

  async function saveAvatar(): Promise<void> {
    const outcome = await setAvatarEmoji.run({ avatarEmoji: selectedEmoji });
    if (outcome.isSuccess) {
      setIsSheetVisible(false);
    }
  }

  return (
    <>
      <IconButton icon={Smile} label="Change avatar" onPress={openSheet} />
      <CommandFormSheet
        isVisible={isSheetVisible}
        title="Choose your avatar"
        submitLabel="Save"
        command={setAvatarEmoji}
        onSubmit={saveAvatar}
        onClose={() => setIsSheetVisible(false)}
      >
        <AvatarPicker
          name={identity.name}
          colorIndex={identity.colorIndex}
          value={selectedEmoji}
          onChange={setSelectedEmoji}
        />
      </CommandFormSheet>
    </>
  );
}
