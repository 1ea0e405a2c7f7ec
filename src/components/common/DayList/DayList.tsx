import type { ComponentProps, ReactElement } from 'react';
import { formatDayLabel } from '../../../format';
import { isSameLocalDay } from '../../../format/isSameLocalDay';
import { useNow } from '../../../hooks/common/useNow';
import type { PagingState } from '../../../hooks/data/usePagedQuery';
import { useStyles } from '../../../theme';
import { CardList } from '../../ui/CardList/CardList';
import { ListCardCell } from '../../ui/ListCard/ListCardCell';
import { SectionTitle } from '../../ui/SectionTitle/SectionTitle';
import { PagingIndicator } from '../PagingIndicator/PagingIndicator';
import { buildStyles } from './DayList.styles';

interface DayListProps<Item extends { id: string }> extends Omit<
  ComponentProps<typeof CardList<Item>>,
  'data' | 'renderItem'
> {
  pages: PagingState & { documents: Item[] };
  getTime(item: Item): number;
  renderRow(item: Item): ReactElement;
}

/** A paged history, newest first, with a title and a card for each day. */
export function DayList<Item extends { id: string }>({
  pages,
  getTime,
  renderRow,
  ...listProps
}: DayListProps<Item>): ReactElement {
  const styles = useStyles(buildStyles);
  const now = useNow();

  function sharesDay(item: Item, neighbor: Item | undefined): boolean {
    return neighbor !== undefined && isSameLocalDay(getTime(item), getTime(neighbor));
  }

  return (
    <CardList
      isJoined
      data={pages.documents}
      renderItem={({ item, index }) => {
        const isFirst = !sharesDay(item, pages.documents[index - 1]);
        return (
          <>
            {isFirst && (
              <SectionTitle
                variant="overline"
                title={formatDayLabel(getTime(item), now)}
                style={[styles.title, index > 0 && styles.laterTitle]}
              />
            )}
            <ListCardCell isFirst={isFirst} isLast={!sharesDay(item, pages.documents[index + 1])}>
              {renderRow(item)}
            </ListCardCell>
          </>
        );
      }}
      onEndReached={pages.loadMore}
      ListFooterComponent={<PagingIndicator paging={pages} />}
      {...listProps}
    />
  );
}
