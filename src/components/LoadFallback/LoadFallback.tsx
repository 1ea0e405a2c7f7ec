import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LoadState } from '../../hooks/data/useQuery';
import { useStyles } from '../../theme';
import { EmptyState } from '../EmptyState/EmptyState';
import { ListSkeleton } from '../ListSkeleton/ListSkeleton';
import { LoadError } from '../LoadError/LoadError';
import { buildStyles } from './LoadFallback.styles';

interface LoadFallbackProps {
  state: LoadState;
  /** Set it outside a list, whose content container has the gutter already. */
  hasGutter?: boolean;
  /** Shown when the data has loaded, and is empty. */
  children?: ReactNode;
}

/** What a screen shows in place of data that it does not have. */
export function LoadFallback({ state, hasGutter, children }: LoadFallbackProps): ReactNode {
  const styles = useStyles(buildStyles);
  switch (state.status) {
    case 'loading':
      return (
        <View style={hasGutter && styles.gutter}>
          <ListSkeleton />
        </View>
      );
    case 'offline':
      return (
        <EmptyState
          emoji="📡"
          title="Not on this phone yet"
          text="This will load as soon as you're back online."
        />
      );
    case 'failed':
      return <LoadError onRetry={state.retry} />;
    case 'ready':
      return children;
  }
}
