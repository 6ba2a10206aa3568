import { join } from 'node:path';
import { startTestServer } from '@gcv/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import { CLIENT_DIR, REPOSITORY_DIR, run } from '../tools/run';

test.each(['ios', 'android'])(
  "the app boots to Active Ride under jest-expo's %s preset, on the real server",
  async (platform) => {
    const server = await startTestServer();
    onTestFinished(() => server.close());
    const sam = await server.signIn('Sam');

    const jest = join(REPOSITORY_DIR, 'node_modules/jest/bin/jest.js');
    const args = [
      '--config',
      join(import.meta.dirname, 'jest.config.cjs'),
      '--selectProjects',
      platform,
      '--forceExit',
      '--silent',
    ];
    await run(process.execPath, [jest, ...args], {
      cwd: CLIENT_DIR,
      timeout: 500_000,
      env: { EXPO_PUBLIC_SERVER_URL: server.url, TOKEN: sam.token },
    });

    expect((await sam.call('account', {})).activeRide).toMatchObject({ name: 'Sunday Loop' });
  },
  600_000,
);
