import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortWindow } from '../../../hooks/ui/useIsShortWindow';
import { useStyles } from '../../../theme';
import { AppLogo } from '../../ui/AppLogo/AppLogo';
import { AppText } from '../../ui/AppText/AppText';
import { FormScrollView } from '../../ui/FormScrollView/FormScrollView';
import { HeroPanel } from '../../ui/Hero/HeroPanel';
import { IconButton } from '../../ui/IconButton/IconButton';
import { buildStyles } from './WelcomeLayout.styles';

const REGULAR_SIZES = { logoSize: 88, minHeight: 260 };
const COMPACT_SIZES = { logoSize: 48, minHeight: 0 };

interface WelcomeLayoutProps {
  title: string;
  text: string;
  onBack?: () => void;
  children: ReactNode;
}

/** The frame of the screens that come before Groups: a tinted panel with the logo, above a form. */
export function WelcomeLayout({ title, text, onBack, children }: WelcomeLayoutProps): ReactElement {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const isCompact = useIsShortWindow();
  const { logoSize, minHeight } = isCompact ? COMPACT_SIZES : REGULAR_SIZES;

  return (
    <View style={styles.screen}>
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      {/* An overscroll would open a gap between the status bar and the panel. */}
      <FormScrollView bounces={false} contentContainerStyle={styles.content}>
        <HeroPanel>
          <View style={[styles.introduction, { minHeight }]}>
            <View style={[styles.heading, isCompact && !onBack && styles.inlineHeading]}>
              <AppLogo size={logoSize} />
              <AppText
                role="heading"
                variant={isCompact ? 'title' : 'display'}
                tone="onTint"
                isCentered
                style={styles.title}
              >
                {title}
              </AppText>
            </View>
            <AppText tone="onTint" isCentered style={styles.text}>
              {text}
            </AppText>
          </View>
          {onBack && (
            <IconButton
              icon={ChevronLeft}
              label="Back"
              onPress={onBack}
              style={styles.backButton}
            />
          )}
        </HeroPanel>
        <View style={styles.form}>{children}</View>
      </FormScrollView>
    </View>
  );
}
