import { formatEmail, type MagicLinkPurpose } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useIsOnline } from '../../../hooks/common/useConnectivity';
import { useServices } from '../../../hooks/common/useServices';
import { showToast } from '../../../toast/showToast';
import { Button } from '../../ui/Button/Button';

interface ResendLinkButtonProps {
  email: string;
  purpose: MagicLinkPurpose;
  onSent(): void;
}

export function ResendLinkButton({ email, purpose, onSent }: ResendLinkButtonProps): ReactElement {
  const { auth } = useServices();
  const isOnline = useIsOnline();
  const resendLink = useAsyncAction(async () => {
    await auth.sendMagicLink(email, purpose);
    showToast({ tone: 'success', title: 'New link sent', message: formatEmail(email) });
    onSent();
  });

  return (
    <Button
      label="Send a new link"
      variant="text"
      isLoading={resendLink.isRunning}
      disabled={!isOnline}
      onPress={resendLink.run}
    />
  );
}
