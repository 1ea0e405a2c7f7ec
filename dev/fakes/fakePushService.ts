import type { PushHandler, PushService } from '../../src/services/push/PushService';

const FAKE_TOKEN = 'fake-push-token';

export interface FakePushService extends PushService {
  /** Null while the device is not registered. */
  getToken(): string | null;
}

export function createFakePushService(): FakePushService {
  const handlers = new Set<PushHandler>();
  let token: string | null = null;

  return {
    async register() {
      token = FAKE_TOKEN;
      return token;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async unregister() {
      token = null;
    },
    getToken: () => token,
    emitMessage(notification) {
      if (token !== null) {
        handlers.forEach(handler => handler(notification));
      }
    },
  };
}
