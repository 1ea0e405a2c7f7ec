import type { ReactElement } from 'react';
import { useIsManaged } from '../../../hooks/common/useIsManaged';
import { usePendingCode } from '../../../hooks/links/usePendingCode';
import { InvitationPrompt } from './InvitationPrompt';
import { PairingPrompt } from './PairingPrompt';
import { UnusableInvitationSheet } from './UnusableInvitationSheet';

/** Asks the account in front about a pending pairing link or invitation. */
export function LinkPrompts(): ReactElement | null {
  const pairing = usePendingCode('pairing');
  const invitation = usePendingCode('invite');
  const isManaged = useIsManaged();

  if (pairing.code !== null) {
    return <PairingPrompt key={pairing.id} code={pairing.code} onFinish={pairing.clearCode} />;
  }
  if (invitation.code === null) {
    return null;
  }
  return isManaged ? (
    <UnusableInvitationSheet
      title="That link is for a grown-up"
      text="They can switch to their own account, and open it again."
      onClose={invitation.clearCode}
    />
  ) : (
    <InvitationPrompt
      key={invitation.id}
      inviteCode={invitation.code}
      onFinish={invitation.clearCode}
    />
  );
}
