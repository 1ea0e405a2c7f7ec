import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ShowAllButton } from '../../../components/ui/ShowAllButton/ShowAllButton';
import { useUserId } from '../../../hooks/common/useUserId';

interface CollapsibleRowsProps<Row> {
  rows: Row[];
  getUserId(row: Row): string;
  renderRow(row: Row): ReactElement;
}

const COLLAPSED_ROW_COUNT = 8;

/** One row for each member. While collapsed, it shows the first rows and the user's own. */
export function CollapsibleRows<Row>({
  rows,
  getUserId,
  renderRow,
}: CollapsibleRowsProps<Row>): ReactElement {
  const userId = useUserId();
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedRows = rows.filter(
    (row, index) => index < COLLAPSED_ROW_COUNT || getUserId(row) === userId,
  );
  return (
    <View>
      {(isExpanded ? rows : collapsedRows).map(renderRow)}
      {rows.length > collapsedRows.length && (
        <ShowAllButton rowCount={rows.length} isExpanded={isExpanded} onChange={setIsExpanded} />
      )}
    </View>
  );
}
