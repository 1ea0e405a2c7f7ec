import type { ReactElement } from 'react';
import { useServices } from '../../../hooks/common/useServices';
import { useUserId } from '../../../hooks/common/useUserId';
import { useSignOut } from '../../../hooks/session/useSignOut';
import { showToast } from '../../../toast/showToast';
import { ReauthenticationSheet } from '../Reauthentication/ReauthenticationSheet';

interface DeleteAccountSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export function DeleteAccountSheet(props: DeleteAccountSheetProps): ReactElement {
  const { commands } = useServices();
  const signOut = useSignOut();
  const userId = useUserId();

  async function deleteAccount(): Promise<void> {
    await commands.runCommand('deleteAccount', {});
    await signOut({ deletedUserId: userId });
    showToast({ tone: 'success', title: 'Your account has been deleted' });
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
