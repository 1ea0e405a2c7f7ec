import { useState, type ReactElement } from 'react';
import { useStyles } from '../../../theme';
import { AppPressable } from '../AppPressable/AppPressable';
import { AppText } from '../AppText/AppText';
import { buildStyles } from './EmojiPicker.styles';
import { EmojiPickerSheet, type EmojiSelectionProps } from './EmojiPickerSheet';

/** A form control that shows `value` and opens the `EmojiPickerSheet`. */
export function EmojiPicker(selectionProps: EmojiSelectionProps): ReactElement {
  const styles = useStyles(buildStyles);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <AppPressable
        aria-label="Change emoji"
        aria-valuetext={selectionProps.value}
        onPress={() => setIsSheetVisible(true)}
        style={styles.trigger}
      >
        <AppText variant="display" allowFontScaling={false} numberOfLines={1} style={styles.emoji}>
          {selectionProps.value}
        </AppText>
      </AppPressable>
      <EmojiPickerSheet
        {...selectionProps}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
