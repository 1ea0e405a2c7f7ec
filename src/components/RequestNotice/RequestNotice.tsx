import type { ReactElement } from 'react';
import { useOfflineReason } from '../../hooks/session/useConnectivity';
import { AppText } from '../AppText/AppText';
import { Notice } from '../Notice/Notice';

/** Shown above a form's button: why it is disabled offline, or why its last request failed. */
export function RequestNotice({ errorMessage }: { errorMessage?: string }): ReactElement | null {
  const offlineReason = useOfflineReason();
  if (offlineReason) {
    return (
      <AppText variant="caption" tone="secondary" isCentered>
        {offlineReason}
      </AppText>
    );
  }
  return errorMessage ? <Notice tone="danger" text={errorMessage} /> : null;
}
