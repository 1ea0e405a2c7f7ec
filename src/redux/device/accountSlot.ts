import type { RevocationReason } from '@tallystar/domain';
import type { SessionUser } from '../../services/auth/AuthService';
import { reportFailures } from '../../services/errorReporter/reportFailures';
import {
  loadPinRecord,
  savePinRecord,
  type PinRecord,
} from '../../services/secureStore/pinRecords';
import type { Services } from '../../services/Services';
import { openSession, type Session } from '../openSession';
import { eraseCalendarLinks } from '../reminders/calendarLinksSlice';
import { sessionEnded, type SessionEndReason } from '../session/sessionSlice';
import { eraseQueryCache } from '../sessionStorage';
import type { SignOut } from './deviceState';
import { loadSlotUser, saveSlotUser } from './deviceStorage';
import { eraseAccountData } from './eraseAccountData';

/** One Firebase app, and the session of the user who is signed in to it. */
export interface AccountSlot {
  index: number;
  session: Session;
  pin: PinRecord | null;
  signOut: SignOut;
  /** Signs out within a running transition, and keeps the unsent items. */
  endLogin(reason: SessionEndReason | null): Promise<void>;
  close(): void;
}

export interface SlotHost {
  /** Runs the transitions of all slots one at a time. */
  enqueueTransition(runTransition: () => Promise<void>): Promise<void>;
  /**
   * Runs before the session of a new login opens, which it prevents by resolving to false.
   * `isRestored` means that the login dates from an earlier launch.
   */
  admitUser(slot: AccountSlot, user: SessionUser, isRestored: boolean): Promise<boolean>;
  onSessionChange(slot: AccountSlot): void;
}

/**
 * Opens the slot's stored user at once, since Firebase Auth reports its own only after a network
 * request. When the server ends a login, only its unsent items stay on the device.
 */
export async function openAccountSlot(
  services: Services,
  index: number,
  host: SlotHost,
): Promise<AccountSlot> {
  const { auth, errorReporter, secureStore, storage } = services;
  const storedUser = await loadSlotUser(storage, index);
  const slot: AccountSlot = {
    index,
    pin: storedUser && (await loadPinRecord(secureStore, storedUser.id)),
    session: await openSession(services, storedUser),
    signOut,
    endLogin,
    close: closeSlot,
  };
  /** What to tell the user when Firebase Auth next reports a sign-out. */
  let endReason: SessionEndReason | null = 'loginExpired';
  let hasAuthReported = false;
  let isClosed = false;
  let unsubscribeFromRevocations: (() => void) | undefined;

  async function endSession(): Promise<void> {
    const { user } = slot.session;
    if (!user) {
      return;
    }
    slot.session.close();
    await saveSlotUser(storage, index, null);
    await reportFailures(errorReporter, 'eraseSessionData', [
      services.notificationScheduler.cancelAll(user.id),
      eraseQueryCache(storage, user.id),
      services.mediaStore.clearCache(),
      services.share.deleteFiles(),
      savePinRecord(secureStore, user.id, null),
    ]);
    slot.session = await openSession(services, null);
    slot.pin = null;
    slot.session.store.dispatch(sessionEnded(endReason));
    host.onSessionChange(slot);
  }

  async function startSession(user: SessionUser): Promise<void> {
    // The iOS keychain keeps a PIN from before a reinstallation.
    await savePinRecord(secureStore, user.id, null);
    await saveSlotUser(storage, index, user);
    slot.session.close();
    slot.session = await openSession(services, user);
    endReason = 'loginExpired';
    host.onSessionChange(slot);
  }

  async function endLogin(reason: SessionEndReason | null): Promise<void> {
    endReason = reason;
    await endSession();
    slot.session.store.dispatch(sessionEnded(reason));
    // Not awaited, because at launch it waits for the network.
    void reportFailures(errorReporter, 'endLogin', [auth.signOut()]);
  }

  async function signOut(options?: { deletedUserId: string }): Promise<void> {
    const { user } = slot.session;
    const userId = options?.deletedUserId ?? user?.id;
    // The reply to `deleteAccount` can arrive after its revocation, and after another sign-in.
    if (!userId || (user && user.id !== userId)) {
      return;
    }
    // A deleted account has no profile to remove the push token from.
    if (!options) {
      await services.push.unregister();
    }
    endReason = options ? 'accountDeleted' : null;
    await auth.signOut();
    await host.enqueueTransition(async () => {
      await endSession();
      if (options) {
        slot.session.store.dispatch(sessionEnded('accountDeleted'));
        await eraseCalendarLinks(storage, userId);
      }
      await eraseAccountData(services, [userId]);
    });
  }

  function endRevokedSession(userId: string, reason: RevocationReason): Promise<void> {
    if (reason === 'accountDeleted') {
      return signOut({ deletedUserId: userId });
    }
    endReason = reason;
    return auth.signOut();
  }

  async function applyAuthUser(user: SessionUser | null, isRestored: boolean): Promise<void> {
    if (isClosed) {
      return;
    }
    unsubscribeFromRevocations?.();
    if (slot.session.user?.id !== user?.id) {
      await endSession();
      if (user && (await host.admitUser(slot, user, isRestored))) {
        await startSession(user);
      }
    }
    if (user && slot.session.user) {
      unsubscribeFromRevocations = auth.onSessionRevoked(
        user.id,
        reason =>
          reportFailures(errorReporter, 'endRevokedSession', [endRevokedSession(user.id, reason)]),
        error => errorReporter.reportError('listenToRevocations', error),
      );
    }
  }

  const unsubscribeFromAuth = auth.onUserChange(user => {
    const isRestored = !hasAuthReported;
    hasAuthReported = true;
    void host.enqueueTransition(() => applyAuthUser(user, isRestored));
  });

  function closeSlot(): void {
    isClosed = true;
    unsubscribeFromAuth();
    unsubscribeFromRevocations?.();
    slot.session.close();
  }

  return slot;
}
