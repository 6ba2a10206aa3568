import type { Position } from '@gcv/protocol';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';

const PATIENCE_MS = 8000;

// `maximumAge` is the browser's: without it, expo-location accepts a position of any age there.
const OPTIONS = { accuracy: Accuracy.Balanced, maximumAge: 60_000 };

export type Located = Position | 'denied' | 'unavailable';

function withinPatience<Value>(work: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No answer')), PATIENCE_MS);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Asks for permission if need be. Never rejects and never hangs. */
export async function locate(): Promise<Located> {
  try {
    const asking = requestForegroundPermissionsAsync();
    // A phone's prompt has to be answered, however long that takes. A browser's can be ignored for ever.
    const { status } = await (Platform.OS === 'web' ? withinPatience(asking) : asking);
    if (status !== 'granted') return 'denied';
    const { coords } = await withinPatience(getCurrentPositionAsync(OPTIONS));
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return 'unavailable';
  }
}
