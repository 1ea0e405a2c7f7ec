import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PagingState } from '../../../hooks/data/usePagedQuery';
import { AppText } from '../../ui/AppText/AppText';
import { Button } from '../../ui/Button/Button';

/** Sits at the older end of a paged list, with the progress or the failure of the next page. */
export function PagingIndicator({ paging }: { paging: PagingState }): ReactElement | null {
  const { hasMore, isLoadingMore, loadMoreError, loadMore } = paging;
  if (!hasMore) {
    return null;
  }
  return (
    <View>
      {!!loadMoreError && (
        <AppText variant="caption" tone="secondary" isCentered>
          {loadMoreError}
        </AppText>
      )}
      <Button
        label={loadMoreError ? 'Try again' : 'Show older'}
        variant="text"
        isLoading={isLoadingMore}
        onPress={loadMore}
      />
    </View>
  );
}
