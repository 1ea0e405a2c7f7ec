import type { ReactElement } from 'react';
import { useAppSelector } from '../../../hooks/common/storeHooks';
import { selectUnsentEntryCount } from '../../../redux/outbox/outboxSelectors';
import { OfflineBanner } from '../../ui/OfflineBanner/OfflineBanner';
import { selectBannerMessage } from './selectBannerMessage';

/** Says that the app is offline, or that an outbox entry is stalled or has failed. */
export function OutboxBanner({ onOpenOutbox }: { onOpenOutbox?: () => void }): ReactElement | null {
  const message = useAppSelector(selectBannerMessage);
  const hasEntries = useAppSelector(state => selectUnsentEntryCount(state) > 0);
  return message === null ? null : (
    <OfflineBanner message={message} onPress={hasEntries ? onOpenOutbox : undefined} />
  );
}
