import type { InvitationPreview } from '@tallystar/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ActionErrorState } from '../actions/useActionError';
import { useAsyncAction } from '../actions/useAsyncAction';
import { useIsOnline } from '../common/useConnectivity';
import { useServices } from '../common/useServices';

interface InvitationPreviewState extends Pick<ActionErrorState, 'error' | 'errorMessage'> {
  preview: InvitationPreview | null;
  retry(): void;
}

/** Loads the group of `inviteCode` once there is a connection. It only reads, so it skips the outbox. */
export function useInvitationPreview(inviteCode: string): InvitationPreviewState {
  const { commands } = useServices();
  const [preview, setPreview] = useState<InvitationPreview | null>(null);
  const { run, error, errorMessage } = useAsyncAction(
    async () => setPreview(await commands.runCommand('previewInvitation', { inviteCode })),
    { errorDisplay: 'inline' },
  );
  const shouldLoad = useIsOnline() && preview === null;

  const loadPreview = useEffectEvent(run);
  useEffect(() => {
    if (shouldLoad) {
      void loadPreview();
    }
  }, [shouldLoad]);

  return { preview, error, errorMessage, retry: run };
}
