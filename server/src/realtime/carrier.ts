import type { Server as HttpServer } from 'node:http';
import type { ServerContext } from '../context';
import { Gateway } from './gateway';
import { Hubs } from './hubs';

/** The live side of the rides, on one server or on several. */
export interface Carrier {
  start(httpServer: HttpServer): Promise<void>;
  /** Brings a write that the ride's hub did not make to that hub. */
  noteChange(rideId: string): Promise<void>;
  /** Closes the sockets of a session or an account. */
  signOut(id: string): void;
  close(): Promise<void>;
}

/** The only server carries every ride. */
export function carryAlone(context: ServerContext): Carrier {
  const hubs = new Hubs(context, { claim: async () => undefined });
  const gateway = new Gateway(context, hubs);
  return {
    async start(httpServer) {
      gateway.attach(httpServer);
      // Even with nobody connected, a hub is what expires requests, drops riders and ends the ride.
      const open = await context.db.query<{ id: string }>(`SELECT id FROM rides WHERE state = 'open'`);
      for (const { id } of open) await hubs.find(id);
    },
    noteChange: async (rideId) => void (await hubs.sync(rideId)),
    signOut: (id) => gateway.signOut(id),
    async close() {
      hubs.close();
      gateway.close();
    },
  };
}
