import type { RootRoute } from '../../routes/pushRoute';
import type { AuthService, SessionUser } from '../../services/auth/AuthService';
import type { PinRecord } from '../../services/secureStore/pinRecords';
import type { Session } from '../openSession';

export interface DeviceAccount {
  user: SessionUser;
  session: Session;
  pin: PinRecord | null;
  isPinRequired: boolean;
}

export interface DeviceState {
  /** Every account that is signed in on this device. All their sessions run at once. */
  accounts: DeviceAccount[];
  /** The session in front. It has no user while the signed-out screens show. */
  activeSession: Session;
  activeAccount: DeviceAccount | null;
  /** Whether the active account waits for its PIN. */
  isLocked: boolean;
  /** Whether the account that was last in use is another one, and is still signed in. */
  hasPreviousAccount: boolean;
  /** The stack with which the active account opened. Empty for the first tab. */
  initialRoutes: RootRoute[];
}

/**
 * Signs one account out, and erases its cache, outbox, photos and PIN from the device. The calendar
 * links stay for its next sign-in, except those of `deletedUserId`.
 */
export type SignOut = (options?: { deletedUserId: string }) => Promise<void>;

/** These apply to the active account, and reject when the secure store fails. */
export interface PinActions {
  /** Unlocks the account if `pin` is correct. Resolves to false during the delay after wrong tries. */
  verifyPin(pin: string): Promise<boolean>;
  savePin(pin: string): Promise<void>;
  removePin(): Promise<void>;
  setAutoLock(isEnabled: boolean): Promise<void>;
}

export interface DeviceActions extends PinActions {
  /** Brings the account to the front, locked if it has a PIN. */
  switchAccount(userId: string, initialRoutes?: RootRoute[]): Promise<void>;
  /** Shows the signed-out screens. Signing in to an account that the device holds resets its PIN. */
  openSignIn(): Promise<void>;
  /** Leaves the signed-out screens or the lock screen for the account that was last in use. */
  returnToPreviousAccount(): Promise<void>;
  /** Signs another account in behind the active one. Rejects with DEVICE_ACCOUNT_LIMIT. */
  addAccount(signIn: (auth: AuthService) => Promise<void>): Promise<void>;
  lockIdleAccount(): Promise<void>;
  signOut(session: Session, ...parameters: Parameters<SignOut>): Promise<void>;
}

export type Device = DeviceState & DeviceActions;

/** True from a sign-in on a shared device until that user has chosen their PIN. */
export function isPinMissing({ isPinRequired, pin }: DeviceAccount): boolean {
  return isPinRequired && !pin;
}
