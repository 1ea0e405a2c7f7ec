import type { ReactElement } from 'react';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { AppText } from '../AppText/AppText';

export interface FieldMessageProps {
  error?: string | null;
  /** Shown while there is no `error`. */
  hint?: string | null;
}

export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  useAnnouncement([error]);
  if (error)
    return (
      <AppText role="alert" variant="caption" tone="danger">
        {error}
      </AppText>
    );
  if (hint)
    return (
      <AppText variant="caption" tone="secondary">
        {hint}
      </AppText>
    );
  return null;
}
