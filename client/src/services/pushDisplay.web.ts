import type { PushMessage } from '@gcv/engine';

/** expo-notifications cannot schedule in a browser. */
export const pushDisplay = {
  async askPermission(): Promise<boolean> {
    return (await Notification.requestPermission()) === 'granted';
  },
  async show({ title, body }: PushMessage) {
    if (document.hidden) new Notification(title, { body, silent: true });
  },
};
