import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount, joinDetails } from '../../../format';
import { useAppSelector } from '../../../hooks/common/storeHooks';
import { selectIsServerUnreachable } from '../../../redux/queryCache/queryCacheSelectors';
import { selectIsOnline } from '../../../redux/session/sessionSlice';
import type { RootState } from '../../../redux/store';
import { selectQueuedWrites } from '../../../redux/writeQueue/writeQueueSelectors';
import { useStyles } from '../../../theme';
import { OfflineBanner } from '../../ui/OfflineBanner/OfflineBanner';
import { buildStyles } from './Screen.styles';

interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
}

function selectOfflineMessage(state: RootState): string {
  const writes = selectQueuedWrites(state).filter(
    ({ status }) => status !== 'sent' && status !== 'failed',
  );
  const noun = writes.every(({ content }) => content.type === 'message') ? 'message' : 'change';
  return writes.length === 0
    ? 'Offline'
    : joinDetails('Offline', `${formatCount(writes.length, noun)} will send later`);
}

function selectBannerMessage(state: RootState): string | null {
  if (!selectIsOnline(state)) {
    return selectOfflineMessage(state);
  }
  return selectIsServerUnreachable(state) ? "Can't connect · May be out of date" : null;
}

/** The root of every screen: its background, its header and the Offline banner. */
export function Screen({ header, children }: ScreenProps): ReactElement {
  const styles = useStyles(buildStyles);
  const bannerMessage = useAppSelector(selectBannerMessage);
  return (
    <View style={styles.screen}>
      {header}
      {bannerMessage !== null && <OfflineBanner message={bannerMessage} />}
      {children}
    </View>
  );
}
