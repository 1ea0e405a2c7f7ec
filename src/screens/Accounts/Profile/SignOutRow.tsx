import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet/ConfirmSheet';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { Notice } from '../../../components/ui/Notice/Notice';
import { formatCount } from '../../../format';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useAppSelector } from '../../../hooks/common/storeHooks';
import { useIsManaged } from '../../../hooks/common/useIsManaged';
import { useSignOut } from '../../../hooks/session/useSignOut';
import { selectDraftCount } from '../../../redux/chat/channelsSlice';
import { canDiscardEntry } from '../../../redux/outbox/outboxEntry';
import { selectUnsentEntries } from '../../../redux/outbox/outboxSelectors';

export function SignOutRow(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const isManaged = useIsManaged();
  const unsentEntries = useAppSelector(selectUnsentEntries);
  const draftCount = useAppSelector(selectDraftCount);
  const writeCount = unsentEntries.filter(canDiscardEntry).length;
  const transferCount = unsentEntries.length - writeCount;
  const hasPendingItems = unsentEntries.length + draftCount > 0;
  const signOut = useAsyncAction(useSignOut());

  return (
    <>
      <ListRow
        leading={<IconTile icon={LogOut} tone="neutral" />}
        title="Sign out"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Sign out?"
        message={
          isManaged
            ? "Your tasks and stars are safe. You'll need a code from a grown-up to sign in again."
            : 'Your groups and stars stay in your account. Reminders stop ringing on this device until you sign in again.'
        }
        confirmLabel={hasPendingItems ? 'Sign out anyway' : 'Sign out'}
        cancelLabel="Stay signed in"
        isDestructive={hasPendingItems}
        isLoading={signOut.isRunning}
        onConfirm={signOut.run}
        onClose={() => setIsConfirming(false)}
      >
        {writeCount > 0 && (
          <Notice
            tone="warning"
            title={`${formatCount(writeCount, 'unsent item')} will be lost`}
            text="Signing out erases the messages, photos and finished work that haven't been sent yet."
          />
        )}
        {draftCount > 0 && (
          <Notice
            tone="warning"
            title={`${formatCount(draftCount, 'draft')} will be lost`}
            text="Signing out erases what you've typed in a chat but not sent."
          />
        )}
        {transferCount > 0 && (
          <Notice
            tone="warning"
            title={`${formatCount(transferCount, "star transfer isn't", "star transfers aren't")} confirmed`}
            text="Signing out stops the retries. Check your star history before you try again."
          />
        )}
      </ConfirmSheet>
    </>
  );
}
