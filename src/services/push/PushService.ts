import type { UserNotification } from '@tallystar/domain';

export type PushHandler = (notification: UserNotification) => void;

export interface PushService {
  /** Starts delivery to the signed-in user, and resolves to this device's token. Idempotent. */
  register(): Promise<string>;
  /** Reports each notification that is created after `register`. Returns a function that unsubscribes. */
  onMessage(handler: PushHandler): () => void;
  /** Passes `notification` to the handlers, if the device is registered. */
  emitMessage(notification: UserNotification): void;
  /** Ends delivery. It never rejects, and waits only briefly for the network. */
  unregister(): Promise<void>;
}
