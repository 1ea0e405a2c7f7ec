import type { ReactElement } from 'react';
import { useOfflineReason } from '../../../hooks/common/useConnectivity';
import { AppText } from '../../ui/AppText/AppText';
import { Button } from '../../ui/Button/Button';
import { Notice } from '../../ui/Notice/Notice';

interface SubmitButtonProps {
  label: string;
  isLoading: boolean;
  errorMessage: string | undefined;
  onPress: () => void;
}

/** A form's button. Above it is why it is disabled offline, or why its last request failed. */
export function SubmitButton({ errorMessage, ...buttonProps }: SubmitButtonProps): ReactElement {
  const offlineReason = useOfflineReason();
  return (
    <>
      {!!offlineReason && (
        <AppText variant="caption" tone="secondary" isCentered>
          {offlineReason}
        </AppText>
      )}
      {!offlineReason && !!errorMessage && <Notice tone="danger" text={errorMessage} />}
      <Button {...buttonProps} disabled={!!offlineReason} />
    </>
  );
}
