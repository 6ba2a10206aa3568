import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { systemClock } from '@gcv/adapters/systemClock';
import type { Clock } from '@gcv/engine';
import { startTestServer } from '@gcv/server/testing';
import type { LaunchOptions } from 'playwright-core';
import { buildWeb } from '../../scripts/buildWeb';
import { openApp } from './browserRider';
import type { PageOptions } from './browserRider';
import { fakeMicrophone, launchChromium } from './chromium';
import { startHeadless } from './headlessRider';
import type { HeadlessOptions } from './headlessRider';
import { startProxy } from './proxy';
import { samplesIn, writeWav } from './sound';

export interface VisitorOptions extends PageOptions {
  /** Played in a loop: a WAV's path, or 48 kHz mono samples. Silence by default. */
  microphone?: string | Float32Array;
  launch?: LaunchOptions;
}

export type Stage = Awaited<ReturnType<typeof startStage>>;
export type HeadlessRider = Awaited<ReturnType<Stage['headless']>>;

/** The real server with the built app, and riders to put on it. `clock` is the server's and the headless riders'. */
export async function startStage({
  clock = systemClock,
  env = {},
}: { clock?: Clock; env?: Record<string, string> } = {}) {
  const server = await startTestServer({ clock, env: { WEB_DIR: await buildWeb(), ...env } });
  const folder = mkdtempSync(join(tmpdir(), 'stage-'));
  const cleanUps: (() => unknown)[] = [];
  let wavCount = 0;

  function wavOf(microphone: string | Float32Array): string {
    if (typeof microphone === 'string') return microphone;
    const path = join(folder, `${wavCount++}.wav`);
    writeWav(path, microphone);
    return path;
  }

  async function newLink() {
    const link = await startProxy(server.url);
    cleanUps.push(link.close);
    return link;
  }

  /** A browser of its own, on a link of its own. Signed out, unless given a token. */
  async function visitor({ microphone = new Float32Array(samplesIn(1000)), launch, ...options }: VisitorOptions = {}) {
    const link = await newLink();
    const browser = await launchChromium({
      ...launch,
      args: [...fakeMicrophone(wavOf(microphone)), ...(launch?.args ?? [])],
    });
    cleanUps.push(() => browser.close());
    return { browser, link, ...(await openApp(browser, link.url, options)) };
  }

  async function dismissRiders(): Promise<void> {
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
  }

  return {
    server,
    visitor,

    /** A subscribed rider, on Home. */
    async rider(name: string, options: VisitorOptions = {}) {
      const account = await server.signIn(name, { entitled: true });
      return { account, ...(await visitor({ ...options, token: account.token })) };
    },

    async headless(name: string, options: HeadlessOptions = {}) {
      const account = await server.signIn(name, { entitled: true });
      const link = await newLink();
      const rider = await startHeadless(link.url, account.token, clock, options);
      cleanUps.push(() => void rider.session.dispatch({ type: 'leave' }));
      return { account, link, ...rider };
    },

    /** Closes every browser and link so far, and keeps the server. */
    dismissRiders,

    async close(): Promise<void> {
      await dismissRiders();
      await server.close();
      rmSync(folder, { recursive: true });
    },
  };
}
