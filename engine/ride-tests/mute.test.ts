import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SimulatedRide, fakePayloadPeak, hum, watchVoiceSent } from '../testing';
import { settledRide, wordDelayMs } from './support';

const OPEN_VOICE = hum(0.1);
const PRIVATE_VOICE = hum(0.9);

describe('mute', () => {
  it('is set, never toggled, and each change has its own cue', async () => {
    const {
      phones: [sam],
    } = await settledRide(['Sam']);
    const outcomes = [];
    for (const type of ['mute', 'mute', 'unmute', 'unmute'] as const) outcomes.push(await sam.dispatch({ type }));
    expect(outcomes).toEqual(['muted', 'alreadyMuted', 'unmuted', 'alreadyUnmuted']);
    expect(sam.cues).toEqual(['muted', 'unmuted']);
  });

  it('stops frames before dispatch returns, and shows on the other tile within a second', async () => {
    const {
      ride,
      phones: [sam, ana],
    } = await settledRide(['Sam', 'Ana']);
    sam.audio.microphone = hum();
    await ride.advance(1000);
    expect(ana.tileOf(sam).speaking).toBe(true);
    const sent = watchVoiceSent(sam);
    void sam.dispatch({ type: 'mute' });
    expect([sam.snapshot.muted, sam.audio.gateClosed]).toEqual([true, true]);
    await ride.advance(100);
    expect(ana.tileOf(sam)).toMatchObject({ muted: true, speaking: false });
    expect(sent).toEqual([]);
  });

  it('works with no signal, and travels in the handshake', async () => {
    const {
      ride,
      phones: [sam, ana],
    } = await settledRide(['Sam', 'Ana']);
    sam.network.enterAirplaneMode();
    await ride.advance(5000);
    expect(await sam.dispatch({ type: 'mute' })).toBe('muted');
    const sent = [];
    sam.network.onSent = (each) => sent.push(each);
    sam.network.restore();
    await ride.until(() => sam.snapshot.signal === 'connected');
    expect(sent[0]).toMatchObject({ type: 'hello', hello: { muted: true } });
    expect(ana.tileOf(sam)).toMatchObject({ muted: true, reconnecting: false });
  });

  it('reaches the pack when it is pressed during the handshake', async () => {
    const {
      ride,
      phones: [sam, ana],
    } = await settledRide(['Sam', 'Ana']);
    sam.network.handOver();
    await sam.dispatch({ type: 'mute' });
    await ride.advance(500);
    expect(ana.tileOf(sam).muted).toBe(true);
  });

  it('is how an app that restarts mid-ride comes back', async () => {
    const {
      ride,
      phones: [sam, ana],
    } = await settledRide(['Sam', 'Ana']);
    await sam.restartApp();
    expect(await wordDelayMs(ride, sam, ana)).toBeNull();
    expect(sam.snapshot).toMatchObject({ phase: 'riding', muted: true, isHost: true });
    await sam.dispatch({ type: 'unmute' });
    expect(await wordDelayMs(ride, sam, ana)).toBeLessThan(200);
  });

  it('follows native code that closed the gate by itself', async () => {
    const {
      ride,
      phones: [sam, ana],
    } = await settledRide(['Sam', 'Ana']);
    sam.audio.muteFromSystem(500);
    expect(await wordDelayMs(ride, sam, ana)).toBeNull();
    expect([sam.snapshot.muted, ana.tileOf(sam).muted]).toEqual([true, true]);
  });

  it('lets no sample captured while muted leave the phone, whatever happens in whatever order', async () => {
    const steps = {
      mute: (phone) => phone.dispatch({ type: 'mute' }),
      unmute: (phone) => phone.dispatch({ type: 'unmute' }),
      restart: (phone) => phone.restartApp(),
      drop: (phone) => phone.network.enterAirplaneMode(),
      deadZone: (phone) => phone.network.enterDeadZone(),
      reconnect: (phone) => phone.network.restore(),
      lateSnapshot: ({ network }) => (network.handOver(), (network.profile = { delayMs: [100, 400] })),
      serverRestart: (_, ride) => ride.server.restart(300),
      callStarts: ({ audio }) => audio.setTaken('call', true),
      callEnds: ({ audio }) => audio.setTaken('call', false),
      newRoute: ({ audio }) => (audio.setOutput('headphones'), audio.emit({ type: 'failure' })),
      packetLoss: ({ network }) => (network.profile = { delayMs: [30, 30], lossRate: 0.1 }),
      rawAudio: (phone) => phone.configure({ noiseCancel: false }),
    };
    const step = fc.constantFrom(...Object.keys(steps), 'mute', 'unmute', 'unmute', 'reconnect');
    const waitMs = fc.oneof(fc.integer({ min: 0, max: 45 }), fc.integer({ min: 0, max: 4000 }));
    let framesSent = 0;

    await fc.assert(
      fc.asyncProperty(fc.array(fc.tuple(step, waitMs), { minLength: 5, maxLength: 25 }), async (script) => {
        const ride = new SimulatedRide();
        const [sam] = await ride.start('Sam', 'Ana');
        const sent = watchVoiceSent(sam);
        sam.audio.hasGate = false;
        sam.audio.microphone = OPEN_VOICE;
        for (const [name, durationMs] of script) {
          // The rider's own belief decides what they say, not the session's.
          if (name === 'mute' || name === 'restart') sam.audio.microphone = PRIVATE_VOICE;
          const outcome = await steps[name](sam, ride);
          if (outcome === 'unmuted') sam.audio.microphone = OPEN_VOICE;
          await ride.advance(durationMs);
        }
        framesSent += sent.length;
        expect(sent.filter(({ payload }) => fakePayloadPeak(payload) > 0.15).length).toBe(0);
      }),
      { numRuns: 80 },
    );
    expect(framesSent).toBeGreaterThan(5000);
  });
});
