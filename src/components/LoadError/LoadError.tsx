import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { Button } from '../Button/Button';
import { EmptyState } from '../EmptyState/EmptyState';

interface LoadErrorProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function LoadError({
  title = "Couldn't load this",
  message = 'Check your connection and try again.',
  onRetry,
}: LoadErrorProps): ReactElement {
  return (
    <EmptyState
      emoji="📡"
      title={title}
      text={message}
      actions={<Button label="Try again" icon={RotateCw} onPress={onRetry} />}
    />
  );
}
