import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { OutboxBanner } from '../../outbox/OutboxBanner/OutboxBanner';
import { OutboxResults } from '../../outbox/OutboxResults/OutboxResults';
import { buildStyles } from './Screen.styles';

interface ScreenProps {
  header?: ReactNode;
  /** Leaves out the results and the link to the outbox, for the screen that lists them. */
  isOutbox?: boolean;
  children: ReactNode;
}

/** The root of every screen: its background, its header, the Offline banner and any late result. */
export function Screen({ header, isOutbox = false, children }: ScreenProps): ReactElement {
  const styles = useStyles(buildStyles);
  // Undefined for a screen that shows before the navigator has mounted.
  const navigation = useContext(NavigationContext);
  const openOutbox = navigation && !isOutbox ? () => navigation.navigate('Outbox') : undefined;
  return (
    <View style={styles.screen}>
      {header}
      <OutboxBanner onOpenOutbox={openOutbox} />
      {openOutbox && <OutboxResults onOpenOutbox={openOutbox} />}
      {children}
    </View>
  );
}
