import { rideLabelSchema } from '@gcv/protocol';
import { z } from 'zod';
import type { SessionStorage } from '../ports';

const savedSchema = z.object({
  version: z.literal(1),
  ride: z.object({ label: rideLabelSchema, deviceId: z.string(), waiting: z.boolean() }).nullable(),
  leaves: z.array(z.object({ rideId: z.string(), deviceId: z.string(), admitted: z.boolean() })),
});
type Saved = z.infer<typeof savedSchema>;

const NOTHING_SAVED: Saved = { version: 1, ride: null, leaves: [] };

/**
 * What a session keeps across a restart. Each change reads afresh, since two browser tabs share one storage.
 * A storage fault must not stop a ride: the server still knows the ride, and frees a silent rider's seat.
 */
export class SavedState {
  private lastChange: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: SessionStorage) {}

  read(): Promise<Saved> {
    return this.lastChange
      .then(() => this.storage.load())
      .then((text) => (text === null ? NOTHING_SAVED : savedSchema.parse(JSON.parse(text))))
      .catch(() => NOTHING_SAVED);
  }

  change(edit: (saved: Saved) => Partial<Saved>): void {
    this.lastChange = this.read()
      .then((saved) => this.storage.save(JSON.stringify({ ...saved, ...edit(saved) })))
      .catch(() => {});
  }
}
