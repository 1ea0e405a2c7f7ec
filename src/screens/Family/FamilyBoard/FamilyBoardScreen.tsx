import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { UNREACHABLE_MESSAGE } from '../../../components/outbox/OutboxBanner/selectBannerMessage';
import { useBottomPadding } from '../../../components/ui/FloatingTabBar/useBottomPadding';
import { OfflineBanner } from '../../../components/ui/OfflineBanner/OfflineBanner';
import { TAP_GUARD_DURATION_MS, TapGuard } from '../../../components/ui/TapGuard/TapGuard';
import { useAppSelector } from '../../../hooks/common/storeHooks';
import { useFamilyBoard } from '../../../hooks/family/useFamilyBoard';
import { useHasRecentlyChanged } from '../../../hooks/ui/useHasRecentlyChanged';
import { useHeaderToasts } from '../../../hooks/ui/useToastPlacement';
import { selectIsServerUnreachable } from '../../../redux/queryCache/queryCacheSelectors';
import { selectIsOnline } from '../../../redux/session/sessionSlice';
import type { RootState } from '../../../redux/store';
import { useStyles } from '../../../theme';
import { BoardColumn } from './BoardColumn';
import { BoardHeader } from './BoardHeader';
import { ColumnProvider } from './ColumnProvider';
import { buildStyles } from './FamilyBoardScreen.styles';

const MIN_COLUMN_WIDTH = 290;

/** Unlike `OutboxBanner`, it counts no entries, because each column has its own outbox. */
function selectConnectionMessage(state: RootState): string | null {
  if (!selectIsOnline(state)) {
    return 'Offline · Ticks will send later';
  }
  return selectIsServerUnreachable(state) ? UNREACHABLE_MESSAGE : null;
}

export function FamilyBoardScreen(): ReactElement {
  const styles = useStyles(buildStyles);
  const paddingBottom = useBottomPadding();
  const connectionMessage = useAppSelector(selectConnectionMessage);
  const haveRowsMoved = useHasRecentlyChanged(connectionMessage, TAP_GUARD_DURATION_MS);
  const { boardAccounts } = useFamilyBoard();
  const { width, fontScale } = useWindowDimensions();
  const maxColumnCount = Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)));
  const columnCount = Math.min(maxColumnCount, boardAccounts.length);
  useHeaderToasts();

  return (
    <View style={styles.screen}>
      <BoardHeader isWide={maxColumnCount > 1} />
      {connectionMessage !== null && <OfflineBanner message={connectionMessage} />}
      <ScrollView
        contentContainerStyle={[
          styles.columns,
          columnCount === 1 && styles.singleColumn,
          { paddingBottom },
        ]}
      >
        {boardAccounts.map(account => (
          <View key={account.user.id} style={[styles.column, { width: `${100 / columnCount}%` }]}>
            <ColumnProvider account={account}>
              <BoardColumn />
            </ColumnProvider>
          </View>
        ))}
      </ScrollView>
      <TapGuard isActive={haveRowsMoved} />
    </View>
  );
}
