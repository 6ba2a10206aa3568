import type { Hello } from '@gcv/protocol';
import { RiderSocket } from './riderSocket';
import type { TestRider, TestServer } from './testServer';

export interface PackRider extends TestRider {
  socket: RiderSocket;
}

export function dial(server: TestServer, rider: TestRider, rideId: string, hello: Partial<Hello> = {}): RiderSocket {
  return new RiderSocket(server.url, { token: rider.token, rideId, ...hello }, server.context.clock);
}

/** A ride made as riders make one, over HTTP and sockets. */
export async function startPack(server: TestServer, hostName = 'Host', rideName = 'Sunday Loop') {
  const account = await server.signIn(hostName);
  const { id: rideId } = await account.call('createRide', { name: rideName });
  const host: PackRider = { ...account, socket: dial(server, account, rideId) };
  await host.socket.first('ride:snapshot');

  /** Someone who has asked and is waiting, with the id of their request. */
  async function ask(name: string, known?: TestRider): Promise<PackRider & { requestId: string }> {
    const rider = known ?? (await server.signIn(name));
    await rider.call('askToJoin', { rideId });
    const socket = dial(server, rider, rideId);
    await socket.first('request:wait');
    await host.socket.beat();
    const request = await host.socket.until(() => host.socket.roster?.requests.find((it) => it.displayName === name));
    return { ...rider, socket, requestId: request.id };
  }

  async function join(name: string, known?: TestRider): Promise<PackRider> {
    const rider = await ask(name, known);
    await host.socket.send('request:approve', { requestId: rider.requestId });
    await rider.socket.first('ride:snapshot');
    return rider;
  }

  return { rideId, host, ask, join };
}

/** Whether a frame from one rider reaches another. Round trips on both sockets make a "no" certain. */
export async function isHeard(talker: RiderSocket, listener: RiderSocket): Promise<boolean> {
  await listener.beat();
  const before = listener.heard.length;
  talker.say();
  await talker.beat();
  await listener.beat();
  return listener.heard.length > before;
}
