import type { InvitationPreview } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { formatCount, joinDetails } from '../../../format';
import { useIsOnline } from '../../../hooks/common/useConnectivity';
import { useProfile } from '../../../hooks/session/useProfile';
import { AppText } from '../../ui/AppText/AppText';
import { Card } from '../../ui/Card/Card';
import { EmojiTile } from '../../ui/EmojiTile/EmojiTile';
import { ListRow } from '../../ui/ListRow/ListRow';
import { Notice } from '../../ui/Notice/Notice';

interface InvitationSummaryProps {
  preview: InvitationPreview | null;
  errorMessage: string | undefined;
  retry(): void;
}

export function InvitationSummary({
  preview,
  errorMessage,
  retry,
}: InvitationSummaryProps): ReactElement {
  const isOnline = useIsOnline();
  const displayName = useProfile().document?.displayName;

  if (!preview && !isOnline) {
    return <Notice text="You're offline. The invitation is saved, and shows once you reconnect." />;
  }
  if (errorMessage) {
    return (
      <Notice tone="danger" text={errorMessage} action={{ label: 'Try again', onPress: retry }} />
    );
  }
  return (
    <>
      <Card variant="tint">
        <ListRow
          isCompact
          leading={<EmojiTile emoji={preview?.emoji ?? '✉️'} variant="surface" />}
          title={preview?.groupName ?? 'Opening your invitation…'}
          titleTone="onTint"
          subtitle={joinDetails(
            preview && `Run by ${preview.creatorName}`,
            preview && formatCount(preview.memberCount, 'member'),
          )}
          subtitleTone="onTint"
        />
      </Card>
      <AppText tone="secondary">
        {!!displayName && `You'd join as ${displayName}. `}
        Its members will see your name, your tasks there and the stars you earn.
      </AppText>
    </>
  );
}
