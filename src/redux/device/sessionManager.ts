import { createKeyedQueue, findDeviceAccountLimitError, throwIfError } from '@tallystar/domain';
import type { RootRoute } from '../../routes/pushRoute';
import { reportFailures } from '../../services/errorReporter/reportFailures';
import { buildPinRecord, type PinRecord } from '../../services/secureStore/pinRecords';
import type { Services } from '../../services/Services';
import { appearanceChanged, selectAppearance } from '../appearance/appearanceSlice';
import { selectSessionEndReason, sessionEnded } from '../session/sessionSlice';
import type { AccountSlot } from './accountSlot';
import {
  endLoginsWithoutPin,
  findAccountSlot,
  restoreActiveSlot,
  type ActiveSlot,
} from './activeSlot';
import { applyDeviceState } from './applyDeviceState';
import type { DeviceActions, DeviceState } from './deviceState';
import { saveLastAccount } from './deviceStorage';
import { checkPin, storePin } from './slotPins';
import { createSlotPool } from './slotPool';

const ROUTES_AFTER_SIGN_IN: RootRoute[] = [{ name: 'MainTabs', params: { screen: 'Groups' } }];

export interface SessionManager extends DeviceActions {
  stop(): void;
}

/** Runs the session of every account on the device, and decides which one is in front. */
export function startSessionManager(
  services: Services,
  onState: (state: DeviceState) => void,
  onError: (error: unknown) => void,
): SessionManager {
  const enqueue = createKeyedQueue();
  const pool = createSlotPool(services, { enqueueTransition, onSessionChange });
  let active: ActiveSlot;
  let state: DeviceState | undefined;
  let lastUnlockedUserId: string | undefined;
  const launch = restoreAccounts();

  async function restoreAccounts(): Promise<void> {
    await pool.restoreSlots();
    await endLoginsWithoutPin(pool);
    active = await restoreActiveSlot(pool, services.secureStore);
  }

  async function publishState(): Promise<void> {
    const { slot, isLocked, initialRoutes } = active;
    const accounts = pool.listAccounts();
    const activeAccount = accounts.find(({ session }) => session === slot.session) ?? null;
    if (activeAccount && !isLocked) {
      lastUnlockedUserId = activeAccount.user.id;
    }
    const hasPreviousAccount = (pool.findSlot(lastUnlockedUserId) ?? slot) !== slot;
    const previousState = state;
    state = {
      accounts,
      activeSession: slot.session,
      activeAccount,
      isLocked,
      hasPreviousAccount,
      initialRoutes,
    };
    applyDeviceState(state, previousState);
    onState(state);
    await reportFailures(services.errorReporter, 'saveLastAccount', [
      saveLastAccount(
        services.secureStore,
        activeAccount && { userId: activeAccount.user.id, isLocked },
      ),
    ]);
  }

  /** Every change runs here, after the launch and the earlier changes. */
  function changeState<Result>(applyChange: () => Promise<Result>): Promise<Result> {
    return enqueue('state', async () => {
      await launch;
      const result = await applyChange();
      await endLoginsWithoutPin(pool, active.slot);
      await publishState();
      return result;
    });
  }

  /** For a change whose failure leaves no usable session. */
  function enqueueTransition(runTransition: () => Promise<void>): Promise<void> {
    return changeState(runTransition).catch(onError);
  }

  function activateSlot(slot: AccountSlot | undefined, initialRoutes: RootRoute[] = []): void {
    if (!slot || slot === active.slot) {
      return;
    }
    const { dispatch } = slot.session.store;
    // The appearance is the device's, and only the active store has its latest value.
    dispatch(appearanceChanged(selectAppearance(active.slot.session.store.getState())));
    // A free slot's notice is about its previous user.
    dispatch(sessionEnded(null));
    active = { slot, isLocked: slot.pin !== null, initialRoutes };
  }

  function onSessionChange(slot: AccountSlot): void {
    // `state` is undefined during the launch, when no slot is active yet.
    if (!state || slot !== active.slot) {
      return;
    }
    const { store, user } = slot.session;
    active = { slot, isLocked: false, initialRoutes: ROUTES_AFTER_SIGN_IN };
    // A session that ended for a reason stays in front, where the signed-out screens explain it.
    if (!user && selectSessionEndReason(store.getState()) === null) {
      activateSlot(findAccountSlot(pool, undefined));
    }
  }

  function updatePin(getRecord: (record: PinRecord | null) => PinRecord | null): Promise<void> {
    return changeState(async () => {
      if (!active.isLocked) {
        await storePin(active.slot, getRecord(active.slot.pin));
      }
    });
  }

  void enqueueTransition(() => launch);

  return {
    switchAccount: (userId, initialRoutes) =>
      enqueueTransition(async () => activateSlot(pool.findSlot(userId), initialRoutes)),
    openSignIn: () => enqueueTransition(async () => activateSlot(await pool.openFreeSlot())),
    returnToPreviousAccount: () =>
      enqueueTransition(async () => activateSlot(findAccountSlot(pool, lastUnlockedUserId))),

    async addAccount(signIn) {
      const slot = await changeState(() => pool.openFreeSlot());
      await signIn(slot.session.services.auth);
      // Waits for the transition that the sign-in has enqueued.
      await enqueue('state', () => Promise.resolve());
      // Only the sign-in shows whether the user is new to the device, and so counts toward the limit.
      if (!slot.session.user) {
        throwIfError(findDeviceAccountLimitError(pool.listAccounts().length));
      }
    },

    async signOut(session, options) {
      await pool.slots.find(slot => slot.session.services === session.services)?.signOut(options);
    },

    lockIdleAccount: () =>
      enqueueTransition(async () => {
        active.isLocked ||= active.slot.pin?.isAutoLockEnabled === true;
        await endLoginsWithoutPin(pool);
      }),
    verifyPin: pin =>
      changeState(async () => {
        const isCorrect = await checkPin(active.slot, pin);
        active.isLocked &&= !isCorrect;
        return isCorrect;
      }),
    savePin: pin => updatePin(record => buildPinRecord(pin, record?.isAutoLockEnabled)),
    removePin: () => updatePin(() => null),
    setAutoLock: isAutoLockEnabled =>
      updatePin(record => record && { ...record, isAutoLockEnabled }),

    stop: () => void enqueue('state', async () => pool.slots.forEach(slot => slot.close())),
  };
}
