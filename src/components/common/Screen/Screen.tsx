import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../../hooks/common/storeHooks';
import { useHasRecentlyChanged } from '../../../hooks/ui/useHasRecentlyChanged';
import { selectUndismissedResults } from '../../../redux/outbox/outboxSelectors';
import { useStyles } from '../../../theme';
import { OutboxBanner } from '../../outbox/OutboxBanner/OutboxBanner';
import { selectBannerMessage } from '../../outbox/OutboxBanner/selectBannerMessage';
import { OutboxResults } from '../../outbox/OutboxResults/OutboxResults';
import { TAP_GUARD_DURATION_MS, TapGuard } from '../../ui/TapGuard/TapGuard';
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
  const hasBanner = useAppSelector(state => selectBannerMessage(state) !== null);
  const resultCount = useAppSelector(state => selectUndismissedResults(state).length);
  // Each moves `children` by about a row, so a tap aimed at the next row would undo the last one.
  const hasContentMoved = useHasRecentlyChanged(
    `${hasBanner}/${resultCount}`,
    TAP_GUARD_DURATION_MS,
  );

  return (
    <View style={styles.screen}>
      {header}
      <OutboxBanner onOpenOutbox={openOutbox} />
      {openOutbox && <OutboxResults onOpenOutbox={openOutbox} />}
      {children}
      <TapGuard isActive={hasContentMoved} />
    </View>
  );
}
