import type { PushGateway, PushMessage } from '@gcv/engine';
import { pushDisplay } from './pushDisplay';

const listeners = new Set<(message: PushMessage) => void>();

/** The local gateway: the ride's socket is the only source of messages, so they come only while the app runs. */
export const push: PushGateway = {
  register: () => pushDisplay.askPermission().catch(() => false),
  onMessage(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
  raise(message) {
    listeners.forEach((listener) => listener(message));
    // With notifications denied, the message shows only in the app.
    pushDisplay.show(message).catch(() => {});
  },
};
