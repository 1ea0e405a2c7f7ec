import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../format';
import { useIsOnline } from '../../hooks/session/useConnectivity';
import { useAppSelector } from '../../hooks/storeHooks';
import type { RootState } from '../../redux/store';
import { selectQueuedWrites } from '../../redux/writeQueue/writeQueueSelectors';
import { useStyles } from '../../theme';
import { OfflineBanner } from '../OfflineBanner/OfflineBanner';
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
    : `Offline · ${formatCount(writes.length, noun)} will send later`;
}

/** The root of every screen: its background, its header and the Offline banner. */
export function Screen({ header, children }: ScreenProps): ReactElement {
  const styles = useStyles(buildStyles);
  const isOnline = useIsOnline();
  const offlineMessage = useAppSelector(selectOfflineMessage);
  return (
    <View style={styles.screen}>
      {header}
      {!isOnline && <OfflineBanner message={offlineMessage} />}
      {children}
    </View>
  );
}
