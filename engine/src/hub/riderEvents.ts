import { RIDER_EVENTS } from '@gcv/protocol';
import type { RiderEventName, RiderEvents } from '@gcv/protocol';
import type { RideAction } from './types';

type RiderEvent = { [Name in RiderEventName]: { name: Name; payload: RiderEvents[Name] } }[RiderEventName];

export function parseRiderEvent(name: unknown, payload: unknown): RiderEvent | null {
  if (typeof name !== 'string' || !Object.hasOwn(RIDER_EVENTS, name)) return null;
  const parsed = RIDER_EVENTS[name as RiderEventName].safeParse(payload);
  return parsed.success ? ({ name, payload: parsed.data } as RiderEvent) : null;
}

/** `userId` is the socket's, never the payload's. */
export function actionFor(event: Exclude<RiderEvent, { name: `presence:${string}` }>, userId: string): RideAction {
  switch (event.name) {
    case 'request:approve':
      return { type: 'approve', userId, ...event.payload };
    case 'request:deny':
      return { type: 'deny', userId, ...event.payload };
    case 'ride:leave':
      return { type: 'leave', userId };
    case 'ride:remove':
      return { type: 'remove', userId, targetId: event.payload.userId };
    case 'ride:end':
      return { type: 'end', userId };
    case 'queue:add':
      return { type: 'addSong', userId, ...event.payload };
    case 'playback:write':
      return { type: 'playback', userId, ...event.payload };
  }
}
