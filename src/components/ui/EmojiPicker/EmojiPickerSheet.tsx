import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { AppPressable } from '../AppPressable/AppPressable';
import { AppText } from '../AppText/AppText';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { buildStyles } from './EmojiPicker.styles';
import { EMOJI_SETS, type EmojiSubject } from './emojiSets';

export interface EmojiSelectionProps {
  subject: EmojiSubject;
  value: string;
  onChange: (emoji: string) => void;
}

interface EmojiPickerSheetProps extends EmojiSelectionProps {
  isVisible: boolean;
  onClose: () => void;
}

export function EmojiPickerSheet({
  isVisible,
  subject,
  value,
  onChange,
  onClose,
}: EmojiPickerSheetProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <BottomSheet isVisible={isVisible} title="Choose an emoji" onClose={onClose}>
      <View role="radiogroup" style={styles.grid}>
        {EMOJI_SETS[subject].map(emoji => (
          <AppPressable
            key={emoji}
            role="radio"
            aria-checked={emoji === value}
            onPress={() => {
              onChange(emoji);
              onClose();
            }}
            style={[styles.cell, emoji === value && styles.selectedCell]}
          >
            <AppText variant="display" allowFontScaling={false} style={styles.emoji}>
              {emoji}
            </AppText>
          </AppPressable>
        ))}
      </View>
    </BottomSheet>
  );
}
