import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { Button } from '../Button/Button';
import { EmptyState } from '../EmptyState/EmptyState';

export function LoadError({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <EmptyState
      emoji="📡"
      title="Couldn't load this"
      text="Check your connection and try again."
      actions={<Button label="Try again" icon={RotateCw} onPress={onRetry} />}
    />
  );
}
