import { createElement } from 'react';
import { TextInput } from 'react-native';
import { createFakePushService } from '../../dev/fakes/fakePushService';
import { getQueryKey } from '../../src/redux/queryCache/queryCacheSlice';
import { createTestCalendar, createTestScheduler } from './reminderServices';

export const TEST_USER = { id: 'user-1', email: 'maya@example.com' };

function createMemoryStorage() {
  const items = new Map();
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    setItem: jest.fn(async (key, value) => void items.set(key, value)),
    removeItem: async key => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    multiGet: async keys => keys.map(key => [key, items.get(key) ?? null]),
    multiRemove: async keys => keys.forEach(key => items.delete(key)),
  };
}

/** An object whose named methods are mocks that resolve to undefined. */
function mockAsyncMethods(...methodNames) {
  return Object.fromEntries(
    methodNames.map(name => [name, jest.fn().mockResolvedValue(undefined)]),
  );
}

/** A value that reports itself to each new listener, and then each change. */
function createObservable(value) {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      if (value !== undefined) {
        listener(value);
      }
      return () => listeners.delete(listener);
    },
    setValue(nextValue) {
      value = nextValue;
      listeners.forEach(listener => listener(value));
    },
  };
}

function selectPage(documents, { startAfter, endAt, limit }) {
  const getIndexAfter = cursor => cursor && documents.findIndex(({ id }) => id === cursor[1]) + 1;
  return documents.slice(getIndexAfter(startAfter), getIndexAfter(endAt)).slice(0, limit);
}

/**
 * Evaluates no filter or order: a listener gets its page of what `setQueryResult` was given, or
 * keeps loading.
 */
function createStubDatabase() {
  const results = new Map();

  function getResult(query) {
    const queryKey = query.documentId
      ? `${query.collection}/${query.documentId}`
      : getQueryKey({ ...query, startAfter: undefined, endAt: undefined, limit: undefined });
    results.set(queryKey, results.get(queryKey) ?? createObservable(undefined));
    return results.get(queryKey);
  }

  return {
    ...mockAsyncMethods(
      'createProfile',
      'updateProfile',
      'updateProfileList',
      'createMessage',
      'saveReminder',
      'deleteReminder',
      'saveReadMark',
      'markNotificationsRead',
      'reconnectListeners',
    ),
    updateProgress: jest.fn().mockResolvedValue({ done: false, photoKey: null }),
    fetchNextPage: jest.fn().mockResolvedValue([]),
    listenToQuery: jest.fn((query, onResult) =>
      getResult(query).subscribe(documents => onResult(selectPage(documents, query))),
    ),
    setQueryResult: (query, documents) => getResult(query).setValue(documents),
    setDocument: (collection, document) =>
      getResult({ collection, documentId: document.id }).setValue([document]),
  };
}

/** Stubs of every service. Pass the `storage` of earlier services to simulate a restart. */
export function createTestServices(overrides = {}) {
  const isOnline = createObservable(true);
  const incomingUrl = createObservable(undefined);
  const user = createObservable(undefined);
  const slotServices = [];

  /** Another account's slot starts signed out. */
  function createSlotServices() {
    const { auth, billing, commands, database, mediaStore, push } = createTestServices();
    auth.setUser(null);
    return { ...slotServices[0], auth, billing, commands, database, mediaStore, push };
  }

  slotServices[0] = {
    appBuild: { platform: 'ios', buildNumber: 1 },
    auth: {
      ...mockAsyncMethods(
        'signInWithPassword',
        'registerWithPassword',
        'sendMagicLink',
        'signInWithMagicLink',
        'signInWithPairingCode',
        'resetPassword',
        'changePassword',
        'verifyLogin',
        'reauthenticateWithPassword',
        'reauthenticateWithMagicLink',
      ),
      hasKnownPassword: jest.fn().mockResolvedValue(true),
      isEmailVerified: jest.fn().mockResolvedValue(true),
      onSessionRevoked: jest.fn(() => jest.fn()),
      onUserChange: user.subscribe,
      setUser: user.setValue,
      signOut: jest.fn(async () => user.setValue(null)),
    },
    billing: {
      ...mockAsyncMethods('getProduct', 'getEntitlement', 'purchase', 'restore'),
      onChange: jest.fn(() => jest.fn()),
      getManagementUrl: jest.fn(),
    },
    calendar: createTestCalendar(),
    clipboard: mockAsyncMethods('copyText'),
    haptics: mockAsyncMethods('playFeedback'),
    commands: {
      ...mockAsyncMethods('runCommand'),
      resolveCommand: jest.fn().mockResolvedValue({ isExecuted: false }),
    },
    connectivity: { onChange: isOnline.subscribe, setOnline: isOnline.setValue },
    database: createStubDatabase(),
    DatePicker: ({ accessibilityLabel, onChange }) =>
      createElement(TextInput, {
        accessibilityLabel,
        onChangeText: text => onChange(Date.parse(text)),
      }),
    errorReporter: { reportError: jest.fn(), setEnabled: jest.fn() },
    getSlotServices: slotIndex => (slotServices[slotIndex] ??= createSlotServices()),
    incomingLinks: { onUrl: incomingUrl.subscribe, emitUrl: incomingUrl.setValue },
    links: {
      appLinkBaseUrl: 'https://links.example.com',
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
      supportUrl: 'https://example.com/support',
    },
    mediaStore: {
      ...mockAsyncMethods('upload', 'delete', 'clearCache'),
      getUrl: jest.fn(async (key, size) => ({
        uri: `https://example.com/${key}/${size}`,
        headers: {},
        cacheKey: key,
      })),
    },
    notificationScheduler: createTestScheduler(),
    photoPicker: {
      ...mockAsyncMethods('deleteFile', 'deleteFilesExcept'),
      pickPhoto: jest.fn().mockResolvedValue({ status: 'picked', fileName: 'photo.jpg' }),
      getFileUri: jest.fn(async fileName => `file:///photos/${fileName}`),
    },
    push: createFakePushService(),
    secureStore: createMemoryStorage(),
    setNativeAppearance: jest.fn(),
    share: mockAsyncMethods('shareText', 'createFile', 'deleteFiles'),
    storage: createMemoryStorage(),
    ...mockAsyncMethods('openSystemSettings', 'openUrl'),
    ...overrides,
  };
  return slotServices[0];
}
