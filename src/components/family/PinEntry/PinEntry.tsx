import { PIN_LENGTH } from '@tallystar/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { useStyles } from '../../../theme';
import { UserAvatar } from '../../accounts/UserAvatar/UserAvatar';
import { AppText } from '../../ui/AppText/AppText';
import { IconButton } from '../../ui/IconButton/IconButton';
import { useHeaderInset } from '../../ui/ScreenHeader/useHeaderInset';
import { buildStyles } from './PinEntry.styles';
import { PinKeypad } from './PinKeypad';

export interface PinEntryProps {
  title: string;
  text: string;
  /** Replaces `text` until the next digit. */
  error: string | null;
  /** Disables the keypad. It changes every second, so it is not announced. */
  countdownText?: string;
  /** Called after the last digit. The digits clear when it settles. */
  onSubmit(pin: string): Promise<unknown>;
  onBack?(): void;
  footer?: ReactNode;
}

/** A whole screen with the enclosing user's avatar and a keypad. */
export function PinEntry({
  title,
  text,
  error,
  countdownText,
  onSubmit,
  onBack,
  footer,
}: PinEntryProps): ReactElement {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const [digits, setDigits] = useState('');
  const visibleError = digits === '' ? error : null;
  const panelTop = useHeaderInset();
  useAnnouncement([title, visibleError]);
  useEffect(() => Keyboard.dismiss(), []);

  async function appendDigit(digit: string): Promise<void> {
    const pin = digits + digit;
    if (pin.length <= PIN_LENGTH) {
      setDigits(pin);
    }
    if (pin.length === PIN_LENGTH) {
      await onSubmit(pin);
      setDigits('');
    }
  }

  return (
    <ScrollView
      bounces={false}
      style={styles.screen}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    >
      <View style={[styles.panel, { paddingTop: panelTop }]}>
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            label="Back"
            onPress={onBack}
            style={[styles.backButton, { top: panelTop }]}
          />
        )}
        <UserAvatar size="huge" />
        <AppText role="heading" variant="title" tone="onTint" isCentered numberOfLines={2}>
          {title}
        </AppText>
        <AppText
          variant={visibleError ? 'bodyStrong' : 'body'}
          tone={visibleError ? 'danger' : 'onTint'}
          isCentered
          style={styles.message}
        >
          {visibleError ?? text}
          {countdownText && `\n${countdownText}`}
        </AppText>
        <View
          accessible
          aria-label={`${digits.length} of ${PIN_LENGTH} digits entered`}
          style={styles.dots}
        >
          {Array.from({ length: PIN_LENGTH }, (_, index) => (
            <View key={index} style={[styles.dot, index < digits.length && styles.filledDot]} />
          ))}
        </View>
      </View>
      <View style={styles.body}>
        <PinKeypad
          disabled={countdownText !== undefined}
          onDigit={appendDigit}
          onDelete={() => setDigits(digits.slice(0, -1))}
        />
        <View style={styles.footer}>{footer}</View>
      </View>
    </ScrollView>
  );
}
