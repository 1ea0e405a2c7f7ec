import { hasErrorCode, isTransientError } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { useServices } from '../../../hooks/common/useServices';
import { useUserId } from '../../../hooks/common/useUserId';
import { useSignOut } from '../../../hooks/session/useSignOut';
import { rethrowAsUnconfirmed } from '../../../services/common/rethrowAsUnconfirmed';
import { ReauthenticationSheet } from '../Reauthentication/ReauthenticationSheet';

interface DeleteAccountSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export function DeleteAccountSheet(props: DeleteAccountSheetProps): ReactElement {
  const { auth, commands } = useServices();
  const signOut = useSignOut();
  const userId = useUserId();

  function isLoginDeleted(): Promise<boolean> {
    return auth.verifyLogin().then(
      () => false,
      error => hasErrorCode(error, 'UNAUTHENTICATED'),
    );
  }

  async function deleteAccount(): Promise<void> {
    try {
      // Not through the outbox, which could repeat it long after the user has closed this sheet.
      await commands.runCommand('deleteAccount', {});
    } catch (error) {
      const isDeleted = isTransientError(error) && (await isLoginDeleted());
      if (!isDeleted) {
        rethrowAsUnconfirmed(error);
      }
    }
    await signOut({ deletedUserId: userId });
  }

  return (
    <ReauthenticationSheet
      {...props}
      title="Delete your account?"
      message="This can't be undone. If you have Premium, the store keeps billing you until you cancel it there."
      confirmLabel="Delete account"
      isDestructive
      action={deleteAccount}
    />
  );
}
