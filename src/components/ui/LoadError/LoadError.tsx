import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useStyles } from '../../../theme';
import { Button } from '../Button/Button';
import { EmptyState } from '../EmptyState/EmptyState';
import { buildStyles } from './LoadError.styles';

export function LoadError({ onRetry }: { onRetry: () => void }): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <EmptyState
      emoji="📡"
      title="Couldn't load this"
      text="Check your connection and try again."
      actions={
        <Button label="Try again" icon={RotateCw} onPress={onRetry} style={styles.retryButton} />
      }
    />
  );
}
