import type { ComponentProps, ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useStyles } from '../../../theme';
import { useBottomPadding } from '../FloatingTabBar/useBottomPadding';
import { buildStyles } from './FormScrollView.styles';

/** Room between the caret and the keyboard for the field's error and a `BottomActionBar`. */
const CARET_BOTTOM_OFFSET = 150;

export function FormScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ComponentProps<typeof KeyboardAwareScrollView>): ReactElement {
  const styles = useStyles(buildStyles);
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_BOTTOM_OFFSET}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}
