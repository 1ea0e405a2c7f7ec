import { createContext, useContext } from 'react';
import type { SignOut } from '../../redux/device/deviceState';

/** The actions of the active account that show a prompt. False means that the user cancelled it. */
export interface AccountActions {
  openSwitcher(): void;
  /** Signs a child in behind the active account, which first has to have a PIN. */
  addPairedAccount(code: string): Promise<boolean>;
  /** Asks for the account's PIN, if it has one. */
  confirmPin(): Promise<boolean>;
  /** Asks for a new PIN and saves it. */
  choosePin(): Promise<boolean>;
  /** Asks for the account's PIN first. */
  signOut: SignOut;
}

export const AccountActionsContext = createContext<AccountActions | null>(null);

export function useAccountActions(): AccountActions {
  const actions = useContext(AccountActionsContext);
  if (!actions) {
    throw new Error('useAccountActions requires an AccountActionsContext ancestor');
  }
  return actions;
}
