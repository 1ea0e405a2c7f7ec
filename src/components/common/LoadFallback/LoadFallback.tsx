import type { ReactElement, ReactNode } from 'react';
import type { LoadState } from '../../../hooks/data/useQuery';
import { EmptyState } from '../../ui/EmptyState/EmptyState';
import { ListSkeleton } from '../../ui/ListSkeleton/ListSkeleton';
import { LoadError } from '../../ui/LoadError/LoadError';
import { FallbackScrollView } from './FallbackScrollView';

interface LoadFallbackProps {
  state: LoadState;
  /** Shown when the data has loaded, and is empty. */
  children?: ReactNode;
}

/** What a screen shows in place of data that it does not have, inside its list or scroll view. */
export function LoadFallback({ state, children }: LoadFallbackProps): ReactNode {
  switch (state.status) {
    case 'loading':
      return <ListSkeleton />;
    case 'offline':
      return (
        <EmptyState
          emoji="📡"
          title="Not on this device yet"
          text="It will load when you're back online."
        />
      );
    case 'failed':
      return <LoadError onRetry={state.retry} />;
    case 'ready':
      return children;
  }
}

/** A `LoadFallback` that replaces the screen's list or scroll view. */
export function ScrollableLoadFallback({
  hasTabBar,
  ...fallbackProps
}: LoadFallbackProps & { hasTabBar?: boolean }): ReactElement {
  return (
    <FallbackScrollView hasTabBar={hasTabBar}>
      <LoadFallback {...fallbackProps} />
    </FallbackScrollView>
  );
}
