import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useRequestToastPlacement } from '../../../hooks/ui/useToastPlacement';
import { useAppTheme, useStyles, type TextTone } from '../../../theme';
import { AppText } from '../AppText/AppText';
import { useBottomInset } from '../FloatingTabBar/useBottomPadding';
import { buildStyles } from './BottomActionBar.styles';

interface BottomActionBarProps {
  /** One line above the controls, such as the reason why one is disabled. */
  hint?: string | null;
  hintTone?: TextTone;
  isRounded?: boolean;
  children: ReactNode;
}

export function BottomActionBar({
  hint,
  hintTone = 'secondary',
  isRounded = false,
  children,
}: BottomActionBarProps): ReactElement {
  const { spacing } = useAppTheme();
  const styles = useStyles(buildStyles);
  const paddingBottom = useBottomInset();
  const [height, setHeight] = useState(0);
  useRequestToastPlacement({ position: 'bottom', offset: height });
  return (
    <KeyboardStickyView
      // The keyboard covers the home indicator, so that part of the padding slides beneath it.
      offset={{ opened: paddingBottom - spacing.md }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.bar, isRounded && styles.rounded, { paddingBottom }]}
    >
      {!!hint && (
        <AppText variant="caption" tone={hintTone} isCentered>
          {hint}
        </AppText>
      )}
      {children}
    </KeyboardStickyView>
  );
}
