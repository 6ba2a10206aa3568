import { clock, createDevice, host, until, wait } from '../host';

export default async function gate() {
  const device = createDevice();
  const heard: number[] = [];
  let mutedEvents = 0;
  let stampedLate = false;
  let spokenAtMs = 0;
  device.onEvent(({ type }) => type === 'muted' && mutedEvents++);

  function say(ageMs = 0) {
    host.capture(new Float32Array(480).fill(0.5).buffer, 48_000, ageMs);
    spokenAtMs = clock.nowMs() - Math.max(ageMs, 10);
  }
  /** Long enough that a whole block has been captured since. */
  const settle = () => wait(15);
  async function isHeard(action: () => unknown) {
    const before = heard.length;
    await action();
    await until(() => heard.length > before);
    return heard.at(-1) === 0.5;
  }

  say();
  await device.start({
    onCapture(block, capturedAtMs) {
      stampedLate ||= capturedAtMs > spokenAtMs;
      heard.push(Math.max(...block));
    },
    render() {},
  });
  await settle();
  const blocksLeftFromBeforeStart = heard.length;

  const passes = {
    beforeFirstOpening: await isHeard(() => say()),
    open: await isHeard(() => (device.setMuted(false), settle().then(() => say()))),
    openedTwice: await isHeard(() => (say(), device.setMuted(false))),
    queuedWhenMuted: await isHeard(() => (say(), device.setMuted(true))),
    capturedMutedAndReadOpen: await isHeard(() => (say(), device.setMuted(false))),
    capturedMutedAndDeliveredOpen: await isHeard(() => (device.setMuted(true), device.setMuted(false), say(200))),
    queuedWhenSystemMuted: await isHeard(() => settle().then(() => (say(), host.muteFromSystem()))),
    reopenedAfterHearingOfIt: await isHeard(() => (device.setMuted(false), settle().then(() => say()))),
    reopenedBeforeHearingOfIt: await isHeard(async () => {
      host.muteFromSystem();
      device.setMuted(false);
      await settle();
      say();
    }),
    reopenedAtLast: await isHeard(() => (device.setMuted(false), settle().then(() => say()))),
  };
  device.stop();
  return { passes, mutedEvents, stampedLate, blocksLeftFromBeforeStart };
}
