import type { ReactElement } from 'react';
import { useOfflineReason } from '../../../hooks/common/useConnectivity';
import { ConfirmSheet } from '../../ui/ConfirmSheet/ConfirmSheet';
import { ReauthenticationFields } from './ReauthenticationFields';
import { useReauthentication } from './useReauthentication';

interface ReauthenticationSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Runs after the new sign-in. The sheet shows its progress and its error. */
  action(): Promise<void>;
  onClose(): void;
}

/** Keep it mounted while closed, so that reopening it resumes the same step. */
export function ReauthenticationSheet({
  confirmLabel,
  isDestructive,
  action,
  onClose,
  ...sheetProps
}: ReauthenticationSheetProps): ReactElement {
  const offlineReason = useOfflineReason();
  const reauthentication = useReauthentication(action, sheetProps.isVisible);
  const { step, openStep, submitStep, isRunning, errorMessage } = reauthentication;
  const isLinkRequest = step === 'linkRequest';

  function clearAndClose(): void {
    openStep(step);
    onClose();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      confirmLabel={isLinkRequest ? 'Email me a link' : confirmLabel}
      isDestructive={isDestructive && !isLinkRequest}
      isLoading={isRunning}
      isConfirmDisabled={!!offlineReason}
      error={offlineReason ?? errorMessage}
      onConfirm={submitStep}
      onClose={clearAndClose}
    >
      <ReauthenticationFields {...reauthentication} />
    </ConfirmSheet>
  );
}
