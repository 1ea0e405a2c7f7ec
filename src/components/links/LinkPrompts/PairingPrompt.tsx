import type { ReactElement } from 'react';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useAccountActions } from '../../../hooks/session/useAccountActions';
import { CommandConfirmSheet } from '../../forms/CommandConfirmSheet/CommandConfirmSheet';

interface PairingPromptProps {
  code: string;
  onFinish(): void;
}

/** Adds a child behind the account in front, since a link never switches accounts. */
export function PairingPrompt({ code, onFinish }: PairingPromptProps): ReactElement {
  const { addPairedAccount, openSwitcher } = useAccountActions();
  const addAccount = useAsyncAction(
    async () => {
      if (await addPairedAccount(code)) {
        onFinish();
        openSwitcher();
      }
    },
    { errorDisplay: 'inline', requiresConnection: true },
  );

  return (
    <CommandConfirmSheet
      command={addAccount}
      title="Add a child to this device?"
      message="That link signs a child in beside you. You stay signed in, and can switch any time."
      confirmLabel="Add child"
      onConfirm={addAccount.run}
      onClose={onFinish}
    />
  );
}
