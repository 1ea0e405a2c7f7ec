import { countExcessCharacters, MAX_MESSAGE_LENGTH, type Channel } from '@tallystar/domain';
import ImageIcon from 'lucide-react-native/icons/image';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount, formatNumber } from '../../../format';
import { useAppTheme, useStyles } from '../../../theme';
import { useDiscardGuard } from '../../forms/DiscardGuard/useDiscardGuard';
import { usePhotoPrompt } from '../../media/PhotoPrompt/usePhotoPrompt';
import { AppTextInput } from '../../ui/AppTextInput/AppTextInput';
import { FieldMessage } from '../../ui/FieldMessage/FieldMessage';
import { useBottomInset } from '../../ui/FloatingTabBar/useBottomPadding';
import { IconButton } from '../../ui/IconButton/IconButton';
import { AttachedPhoto } from './AttachedPhoto';
import { KeyboardSpacer } from './KeyboardSpacer';
import { buildStyles } from './MessageComposer.styles';
import { useDraft } from './useDraft';

interface MessageComposerProps {
  channel: Channel;
  hasTabBar: boolean;
  onSend(): void;
}

function describeLengthError(text: string): string | null {
  const excessCount = countExcessCharacters(text);
  return excessCount === 0
    ? null
    : `Too long by ${formatCount(excessCount, 'character')}. The limit is ${formatNumber(MAX_MESSAGE_LENGTH)}.`;
}

export function MessageComposer({
  channel,
  hasTabBar,
  onSend,
}: MessageComposerProps): ReactElement {
  const { sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  const bottomInset = useBottomInset();
  const { requestPhoto, promptSheet } = usePhotoPrompt();
  const [isFocused, setIsFocused] = useState(false);
  const draft = useDraft(channel);
  const { discardSheet } = useDiscardGuard(draft.photoFileName !== null, draft.sending.isRunning, {
    title: 'Discard the photo?',
    message: "It hasn't been sent. Any text you typed is kept.",
  });
  const lengthError = describeLengthError(draft.text);

  async function sendDraft(): Promise<void> {
    const outcome = await draft.sending.run();
    if (outcome.isSuccess) {
      onSend();
    }
  }

  return (
    <View style={styles.panel}>
      <View style={styles.content}>
        {draft.photoFileName !== null && (
          <AttachedPhoto fileName={draft.photoFileName} onRemove={() => draft.replacePhoto(null)} />
        )}
        <FieldMessage error={lengthError} />
        <View style={styles.controls}>
          <IconButton
            icon={ImageIcon}
            label="Add a photo"
            variant="subtle"
            onPress={() => requestPhoto({ title: 'Add a photo', onPick: draft.replacePhoto })}
          />
          <AppTextInput
            multiline
            aria-label="Message"
            placeholder="Message"
            value={draft.text}
            onChangeText={draft.setText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[
              styles.input,
              isFocused && styles.focusedInput,
              !!lengthError && styles.invalidInput,
            ]}
          />
          <IconButton
            icon={SendHorizontal}
            label="Send"
            variant="primary"
            disabled={!draft.canSend}
            onPress={sendDraft}
          />
        </View>
      </View>
      <KeyboardSpacer minHeight={bottomInset + (hasTabBar ? sizes.tabBar : 0)} />
      {promptSheet}
      {discardSheet}
    </View>
  );
}
