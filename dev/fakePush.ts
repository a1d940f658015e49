import type { Notification } from '@core/api';
import { createEmitter } from '@core/services/createEmitter';
import type { PushService } from '@core/services/vendorTypes';

export interface FakePush extends PushService {
  deviceToken: string;
  /** Emits a test notification, as if it had been pushed to the running app. */
  emitNotification(fields?: Partial<Notification>): void;
}

const createHexString = () =>
  Array.from({ length: 64 }, () => Math.floor(Math.random() * 16).toString(16)).join('');

/** Registers a token that the mock APNs accepts. */
export function createFakePush(): FakePush {
  const deviceToken = createHexString();
  const tokens = createEmitter<string>();
  const messages = createEmitter<Notification>();
  return {
    deviceToken,
    async register() {
      tokens.emit(deviceToken);
    },
    unregister: async () => undefined,
    onToken: tokens.subscribe,
    onMessage: messages.subscribe,
    emitNotification(fields) {
      messages.emit({
        id: createHexString(),
        collapseKey: 'test',
        category: 'messages',
        title: 'Sofia Marin',
        body: 'Any time for a haircut tomorrow?',
        ...fields,
      });
    },
  };
}
