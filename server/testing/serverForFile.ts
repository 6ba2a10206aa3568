import { VirtualClock } from '@gcv/engine/testing';
import { afterAll } from 'vitest';
import { startTestServer } from './testServer';

/** One test server in virtual time for a whole file, whose tests each bring their own riders. */
export async function serverForFile() {
  const clock = new VirtualClock();
  const server = await startTestServer({ clock });
  afterAll(server.close);
  return { server, clock };
}
