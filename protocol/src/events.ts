import { z } from 'zod';
import type { ErrorCode } from './errors';
import { playbackChangeSchema, songSchema } from './music.schemas';
import type { MusicState, PlaybackState, QueueItem } from './music.schemas';
import type { RideLabel } from './ride.schemas';

const id = z.uuid().toLowerCase();

/** A rider's whole presence. `onCall` is absent unless the rider is on a call and shares that. */
export const ownPresenceSchema = z.object({ muted: z.boolean(), onCall: z.literal(true).optional() });
export type OwnPresence = z.infer<typeof ownPresenceSchema>;

/** The socket's handshake. Every socket belongs to one ride, as a rider or as someone waiting to join. */
export const helloSchema = ownPresenceSchema.extend({
  token: z.string().min(1).max(2048),
  rideId: id,
  /** New each time a phone enters a ride. */
  deviceId: id,
  /**
   * `enter` and `enterThenLeave` take the seat from any other device; `resume` and `leave` yield to one.
   * `twin` adds a second socket, for copies of the voice, beside the one that this device has seated.
   */
  intent: z.enum(['enter', 'resume', 'leave', 'enterThenLeave', 'twin']),
});
export type Hello = z.infer<typeof helloSchema>;

/** Why a handshake was turned away. `moved` names the server that carries the ride. */
export type Refusal = { code: ErrorCode } | { code: 'moved'; serverUrl: string };

export const RIDER_EVENTS = {
  'presence:set': ownPresenceSchema,
  /** `atMs` is the server time at which the sound that changed the flag was captured. */
  'presence:speak': z.object({ speaking: z.boolean(), atMs: z.number().min(0).max(Number.MAX_SAFE_INTEGER) }),
  'request:approve': z.object({ requestId: id }),
  'request:deny': z.object({ requestId: id }),
  /** Also withdraws a request that is still waiting. */
  'ride:leave': z.object({}),
  'ride:remove': z.object({ userId: id }),
  'ride:end': z.object({}),
  /** The caller chooses `itemId`, so a repeat adds nothing. */
  'queue:add': z.object({ itemId: id, song: songSchema }),
  /** `version` is the one that the sender saw. */
  'playback:write': z.object({ version: z.int().min(0), change: playbackChangeSchema }),
} as const;

export type RiderEventName = keyof typeof RIDER_EVENTS;
export type RiderEvents = { [Name in RiderEventName]: z.infer<(typeof RIDER_EVENTS)[Name]> };

/** The acknowledgement of any rider event. A playback write gets the current state, accepted or stale. */
export type EventReply = ({ ok: true } | { ok: false; code: ErrorCode }) & { playback?: PlaybackState };

export interface Presence extends OwnPresence {
  userId: string;
  /** A rider who is gone leaves the roster. */
  connection: 'connected' | 'reconnecting';
}

export interface RosterRider extends Presence {
  displayName: string;
  joinedAtMs: number;
  /** The sender byte of this rider's voice frames. */
  slot: number;
}

export interface PendingRequest {
  id: string;
  displayName: string;
}

export interface Roster {
  ride: RideLabel & { hostId: string | null };
  riders: RosterRider[];
  /** Empty for everyone but the host. */
  requests: PendingRequest[];
}

export interface MusicChange {
  playback: PlaybackState;
  added: QueueItem[];
  removedIds: string[];
}

/** Why the server is finished with this device. It closes the socket next, and dialling again is pointless. */
export type CloseReason =
  'left' | 'removed' | 'ended' | 'replaced' | 'denied' | 'expired' | 'not_member' | 'no_entitlement' | 'signed_out';

export interface ServerEvents {
  /** The first event for someone whose request is pending; `ride:snapshot` follows on approval. */
  'request:wait': { ride: RideLabel; serverNowMs: number };
  /** The first event for a rider with a seat. */
  'ride:snapshot': Roster & { selfId: string; music: MusicState; serverNowMs: number };
  /** The first and only event on a twin socket. */
  'twin:open': { serverNowMs: number };
  /** This rider's voice reached the server late, or, if `rescued`, late on one socket of two. */
  'voice:holdup': { rescued: boolean };
  'roster:change': Roster;
  'presence:change': Presence;
  'presence:speak': { slot: number; speaking: boolean; atMs: number };
  'music:change': MusicChange;
  'ride:close': { reason: CloseReason };
}

export type ServerEventName = keyof ServerEvents;
export type ServerEvent = { [Name in ServerEventName]: { name: Name; payload: ServerEvents[Name] } }[ServerEventName];
