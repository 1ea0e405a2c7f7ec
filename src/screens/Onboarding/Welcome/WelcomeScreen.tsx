import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Button } from '../../../components/ui/Button/Button';
import { useBottomInset } from '../../../components/ui/FloatingTabBar/useBottomPadding';
import { StarIcon } from '../../../components/ui/StarIcon/StarIcon';
import { usePendingCode } from '../../../hooks/links/usePendingCode';
import { useIsShortWindow } from '../../../hooks/ui/useIsShortWindow';
import type { SignedOutScreenProps } from '../../../routes/signedOutRoutes';
import { useStyles } from '../../../theme';
import { ProductIllustration } from './ProductIllustration';
import { buildStyles } from './WelcomeScreen.styles';

const DEFAULT_TEXTS = {
  title: 'Get things done together',
  text: 'Share the tasks, earn stars, and save up for a reward you all want.',
};
const INVITED_TEXTS = {
  title: 'You’re invited to a group',
  text: 'Create an account or sign in, and your invitation will be waiting.',
};

export function WelcomeScreen({ navigation }: SignedOutScreenProps<'Welcome'>): ReactElement {
  const styles = useStyles(buildStyles);
  const { top: topInset } = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  const isCompact = useIsShortWindow();
  const { title, text } = usePendingCode('invite').code ? INVITED_TEXTS : DEFAULT_TEXTS;

  return (
    <View style={styles.screen}>
      <View style={[styles.statusBarBackground, { height: topInset }]} />
      <ScrollView bounces={false} contentContainerStyle={[styles.content, { paddingBottom }]}>
        <View style={[styles.panel, isCompact && styles.compactSection]}>
          <ProductIllustration isCompact={isCompact} />
        </View>
        <View style={[styles.introduction, isCompact && styles.compactSection]}>
          <View style={styles.brand}>
            <StarIcon />
            <AppText variant="subheading" tone="primary">
              Tallystar
            </AppText>
          </View>
          <AppText
            role="heading"
            variant={isCompact ? 'title' : 'display'}
            isCentered
            style={styles.text}
          >
            {title}
          </AppText>
          <AppText tone="secondary" isCentered style={styles.text}>
            {text}
          </AppText>
        </View>
        <View style={styles.actions}>
          <Button
            label="Create an account"
            onPress={() => navigation.navigate('SignUp', { email: '' })}
          />
          <Button
            label="I have a code"
            icon={Ticket}
            variant="tint"
            onPress={() => navigation.navigate('EnterCode')}
          />
          <Button label="Sign in" variant="text" onPress={() => navigation.navigate('SignIn')} />
        </View>
      </ScrollView>
    </View>
  );
}
