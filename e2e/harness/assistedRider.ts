import { systemClock } from '@gcv/adapters/systemClock';
import { FakeAudioDevice } from '@gcv/engine/testing';
import type { TestServer } from '@gcv/server/testing';
import { attachSurfaces } from '../../client/src/surfaces/testing/attachSurfaces';
import { startHeadless } from './headlessRider';
import type { HeadlessOptions } from './headlessRider';
import { startProxy } from './proxy';

/** A headless rider with a phone's audio events and surfaces, who says `microphone` in a loop. Needs no browser. */
export async function startAssistedRider(
  server: TestServer,
  name: string,
  { microphone, ports }: HeadlessOptions = {},
) {
  const account = await server.signIn(name);
  const link = await startProxy(server.url);
  const audio = new FakeAudioDevice(systemClock);
  let position = 0;
  if (microphone) {
    audio.microphone = (block) =>
      block.forEach((_, index) => (block[index] = microphone[position++ % microphone.length]!));
  }
  const rider = await startHeadless(link.url, account.token, systemClock, { ports: { audio, ...ports } });
  const native = attachSurfaces({ session: rider.session, audio, clock: systemClock });

  async function close(): Promise<void> {
    link.restore();
    await rider.session.dispatch({ type: 'leave' });
    link.close();
  }
  return { ...rider, account, link, audio, native, close };
}
