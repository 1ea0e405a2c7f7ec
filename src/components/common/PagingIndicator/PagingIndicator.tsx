import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PagingState } from '../../../hooks/data/usePagedQuery';
import { AppText } from '../../ui/AppText/AppText';
import { Button } from '../../ui/Button/Button';

interface PagingIndicatorProps {
  paging: PagingState;
  label?: string;
}

/** Sits at the end of a paged list, with the progress or the failure of the next page. */
export function PagingIndicator({
  paging,
  label = 'Show older',
}: PagingIndicatorProps): ReactElement | null {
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
        label={loadMoreError ? 'Try again' : label}
        variant="text"
        isLoading={isLoadingMore}
        onPress={loadMore}
      />
    </View>
  );
}
