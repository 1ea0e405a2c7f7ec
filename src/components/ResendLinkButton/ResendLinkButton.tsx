import type { ReactElement } from 'react';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction';
import { useIsOnline } from '../../hooks/session/useConnectivity';
import { useServices } from '../../hooks/useServices';
import { Button } from '../Button/Button';
import { showToast } from '../Toast/showToast';

interface ResendLinkButtonProps {
  email: string;
  onSent(): void;
}

export function ResendLinkButton({ email, onSent }: ResendLinkButtonProps): ReactElement {
  const { auth } = useServices();
  const isOnline = useIsOnline();
  const resendLink = useAsyncAction(async () => {
    await auth.sendMagicLink(email);
    showToast({ tone: 'success', title: 'New link sent', message: email });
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
