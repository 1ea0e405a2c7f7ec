import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useBottomPadding } from '../../../components/ui/FloatingTabBar/useBottomPadding';
import { OfflineBanner } from '../../../components/ui/OfflineBanner/OfflineBanner';
import { useIsOnline } from '../../../hooks/common/useConnectivity';
import { useFamilyBoard } from '../../../hooks/family/useFamilyBoard';
import { useStyles } from '../../../theme';
import { BoardColumn } from './BoardColumn';
import { BoardHeader } from './BoardHeader';
import { ColumnProvider } from './ColumnProvider';
import { buildStyles } from './FamilyBoardScreen.styles';

const MIN_COLUMN_WIDTH = 290;

export function FamilyBoardScreen(): ReactElement {
  const styles = useStyles(buildStyles);
  const paddingBottom = useBottomPadding();
  const isOnline = useIsOnline();
  const { boardAccounts } = useFamilyBoard();
  const { width, fontScale } = useWindowDimensions();
  const maxColumnCount = Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)));
  const columnCount = Math.min(maxColumnCount, boardAccounts.length);

  return (
    <View style={styles.screen}>
      <BoardHeader isWide={maxColumnCount > 1} />
      {!isOnline && <OfflineBanner message="Offline · Ticks will send later" />}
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
    </View>
  );
}
