import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

/** A versioned JSON value on the device. What is missing, damaged or of another version loads as null. */
export function storedValue<Value>(key: string, version: number, schema: z.ZodType<Value>) {
  const stored = z.object({ version: z.literal(version), value: schema });
  return {
    load: (): Promise<Value | null> =>
      AsyncStorage.getItem(key)
        .then((text) => stored.parse(JSON.parse(text ?? '')).value)
        .catch(() => null),
    save: (value: Value) => AsyncStorage.setItem(key, JSON.stringify({ version, value })),
  };
}
