import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type Action,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
  type UnsubscribeListener,
} from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import { STORAGE_VERSION } from '../services/storage/userStorage';
import { appearanceSchema, appearanceSlice } from './appearance/appearanceSlice';
import { appStateSlice } from './appState/appStateSlice';
import { registerAnnouncementListeners } from './background/announcementListeners';
import { announcementsSchema, announcementsSlice } from './background/announcementsSlice';
import { channelsSchema, channelsSlice } from './chat/channelsSlice';
import { registerChatListeners } from './chat/chatListeners';
import { newMessagesSchema, newMessagesSlice } from './chat/newMessagesSlice';
import type { TimerStarter } from './common/timers';
import { registerGroupListeners } from './groups/groupListeners';
import { registerTimeZoneListeners } from './groups/timeZoneListeners';
import { registerNotificationListeners } from './notifications/notificationListeners';
import { onboardingSchema, onboardingSlice } from './onboarding/onboardingSlice';
import { registerOutboxListeners } from './outbox/outboxListeners';
import { outboxSlice } from './outbox/outboxSlice';
import { persistSlice } from './persistSlice';
import { purchaseSchema, purchaseSlice } from './plans/purchaseSlice';
import { registerQueryCacheListeners } from './queryCache/queryCacheListeners';
import { queryCacheSlice } from './queryCache/queryCacheSlice';
import type { QuerySubscription } from './queryCache/querySubscriptions';
import {
  calendarLinksSchema,
  calendarLinksSlice,
  getCalendarKeyPrefix,
} from './reminders/calendarLinksSlice';
import { reminderDeviceSchema, reminderDeviceSlice } from './reminders/reminderDeviceSlice';
import { registerReminderListeners } from './reminders/reminderListeners';
import { reminderStatusSlice } from './reminders/reminderStatusSlice';
import { sessionSlice } from './session/sessionSlice';
import type { SessionStorage, StoredState } from './sessionStorage';
import { registerSeenEarningsListeners } from './today/seenEarningsListeners';
import { seenEarningsSchema, seenEarningsSlice } from './today/seenEarningsSlice';

const DEVICE_KEY_PREFIX = `${STORAGE_VERSION}/`;

export interface RootState {
  session: ReturnType<typeof sessionSlice.reducer>;
  queryCache: ReturnType<typeof queryCacheSlice.reducer>;
  outbox: ReturnType<typeof outboxSlice.reducer>;
  channels: ReturnType<typeof channelsSlice.reducer>;
  newMessages: ReturnType<typeof newMessagesSlice.reducer>;
  purchase: ReturnType<typeof purchaseSlice.reducer>;
  seenEarnings: ReturnType<typeof seenEarningsSlice.reducer>;
  appearance: ReturnType<typeof appearanceSlice.reducer>;
  onboarding: ReturnType<typeof onboardingSlice.reducer>;
  reminderDevice: ReturnType<typeof reminderDeviceSlice.reducer>;
  reminderStatus: ReturnType<typeof reminderStatusSlice.reducer>;
  calendarLinks: ReturnType<typeof calendarLinksSlice.reducer>;
  announcements: ReturnType<typeof announcementsSlice.reducer>;
  appState: ReturnType<typeof appStateSlice.reducer>;
}

/** The extra argument of every thunk and listener. */
export interface ThunkContext {
  services: Services;
  storage: SessionStorage;
  /** The open Firestore listeners, by query key. */
  subscriptions: Map<string, QuerySubscription>;
  /** Aborted when the session closes. */
  signal: AbortSignal;
  /** Its timers end when the session closes. */
  startTimer: TimerStarter;
}

type ListenerDispatch = (action: Action<'listenerMiddleware/add'>) => UnsubscribeListener;

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type AppStore = { dispatch: ListenerDispatch & AppDispatch } & Store<RootState>;
export type AppStartListening = TypedStartListening<RootState, AppDispatch, ThunkContext>;

/** Each registers the side effects that follow one subject's state. None needs a mounted component. */
const LISTENER_REGISTRATIONS = [
  registerQueryCacheListeners,
  registerGroupListeners,
  registerTimeZoneListeners,
  registerOutboxListeners,
  registerChatListeners,
  registerNotificationListeners,
  registerReminderListeners,
  registerAnnouncementListeners,
  registerSeenEarningsListeners,
];

export function createAppStore(context: ThunkContext, storedState: StoredState): AppStore {
  const { services, storage } = context;
  const reducer = combineReducers({
    session: sessionSlice.reducer,
    queryCache: queryCacheSlice.reducer,
    outbox: outboxSlice.reducer,
    appState: appStateSlice.reducer,
    reminderStatus: reminderStatusSlice.reducer,
    announcements: persistSlice(announcementsSlice, announcementsSchema, storage.user),
    channels: persistSlice(channelsSlice, channelsSchema, storage.user),
    newMessages: persistSlice(newMessagesSlice, newMessagesSchema, storage.user),
    purchase: persistSlice(purchaseSlice, purchaseSchema, storage.user),
    seenEarnings: persistSlice(seenEarningsSlice, seenEarningsSchema, storage.user),
    // These belong to the device, so they survive a sign-out.
    appearance: persistSlice(
      appearanceSlice,
      appearanceSchema,
      services.storage,
      DEVICE_KEY_PREFIX,
    ),
    calendarLinks: persistSlice(
      calendarLinksSlice,
      calendarLinksSchema,
      services.storage,
      getCalendarKeyPrefix(storedState.session.user?.id ?? 'signedOut'),
    ),
    onboarding: persistSlice(
      onboardingSlice,
      onboardingSchema,
      services.storage,
      DEVICE_KEY_PREFIX,
    ),
    reminderDevice: persistSlice(
      reminderDeviceSlice,
      reminderDeviceSchema,
      services.storage,
      DEVICE_KEY_PREFIX,
    ),
  });
  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkContext>({
    extra: context,
    onError: error => services.errorReporter.reportError('runStoreListener', error),
  });
  LISTENER_REGISTRATIONS.forEach(registerListeners => registerListeners(listeners.startListening));
  context.signal.addEventListener('abort', listeners.clearListeners);

  return configureStore({
    reducer,
    preloadedState: storedState,
    // Both checks walk the whole query cache on each action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}
