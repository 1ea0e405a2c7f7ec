import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useUserIdentity } from '../../../components/accounts/UserAvatar/useUserIdentity';
import { CommandFormSheet } from '../../../components/forms/CommandFormSheet/CommandFormSheet';
import { AppPressable } from '../../../components/ui/AppPressable/AppPressable';
import { Avatar } from '../../../components/ui/Avatar/Avatar';
import { AvatarPicker } from '../../../components/ui/AvatarPicker/AvatarPicker';
import { useCommand } from '../../../hooks/actions/useCommand';
import { useAppTheme, useStyles } from '../../../theme';
import { buildStyles } from './ProfileScreen.styles';

const BADGE_ICON_SIZE = 14;

export function EditAvatarButton(): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles(buildStyles);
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
      <AppPressable aria-label="Change avatar" onPress={openSheet}>
        <Avatar {...identity} size="huge" />
        <View style={styles.avatarBadge}>
          <Pencil size={BADGE_ICON_SIZE} color={colors.text} />
        </View>
      </AppPressable>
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
