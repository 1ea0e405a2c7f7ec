import { useState, type ReactNode } from 'react';
import type { AccountActions } from '../../../hooks/session/useAccountActions';
import type { Device } from '../../../redux/device/deviceState';
import { isManagedUser } from '../../../services/auth/AuthService';
import { AccountSwitcher } from '../AccountSwitcher/AccountSwitcher';
import { PinPrompt, type PinRequest } from './PinPrompt';

interface AccountPrompts {
  accountActions: AccountActions;
  /** The caller renders this inside the overlay host. */
  prompt: ReactNode;
}

export function useAccountPrompts(device: Device): AccountPrompts {
  const { activeAccount, activeSession, isLocked } = device;
  const [request, setRequest] = useState<PinRequest | 'switcher' | null>(null);

  // A prompt must not outlast the user who opened it.
  const ownerKey = `${activeAccount?.user.id}/${isLocked}`;
  const [previousOwnerKey, setPreviousOwnerKey] = useState(ownerKey);
  if (previousOwnerKey !== ownerKey) {
    setPreviousOwnerKey(ownerKey);
    setRequest(null);
  }

  function requestPin(type: PinRequest['type']): Promise<boolean> {
    return new Promise<boolean>(resolve => setRequest({ type, onFinish: resolve })).finally(() =>
      setRequest(null),
    );
  }

  /** An account with an email has its PIN before anyone else can use the device. */
  async function prepareForSharing(): Promise<boolean> {
    const needsPin = activeAccount && !activeAccount.pin && !isManagedUser(activeAccount.user);
    return !needsPin || requestPin('choose');
  }

  async function confirmPin(): Promise<boolean> {
    return !activeAccount?.pin || requestPin('confirm');
  }

  async function openSignIn(): Promise<void> {
    if (await prepareForSharing()) {
      await device.openSignIn();
    }
  }

  const accountActions: AccountActions = {
    openSwitcher: () => setRequest('switcher'),
    choosePin: () => requestPin('choose'),
    confirmPin,
    async addPairedAccount(code) {
      const canShare = await prepareForSharing();
      if (canShare) {
        await device.addAccount(auth => auth.signInWithPairingCode(code));
      }
      return canShare;
    },
    async signOut(options) {
      // The server has deleted the account, so there is nothing left to protect.
      if (options?.deletedUserId || (await confirmPin())) {
        await device.signOut(activeSession, options);
      }
    },
  };

  const prompt =
    request === 'switcher' ? (
      <AccountSwitcher onAddAccount={openSignIn} onClose={() => setRequest(null)} />
    ) : (
      request && <PinPrompt {...request} />
    );
  return { accountActions, prompt };
}
