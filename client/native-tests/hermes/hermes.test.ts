import { expect, test } from 'vitest';
import { runInHermes } from './runInHermes';

test('the engine rides with three talkers in Hermes, without WebAssembly or browser globals', async () => {
  const [cost] = await runInHermes([{ talkers: 3, talking: true, seconds: 5 }]);
  console.log(
    `JavaScript in Hermes: ${cost.msPerFrame} ms for each 20 ms frame (npm run bench -- hermes has the target)`,
  );
  expect(cost).toMatchObject({ ridersShownSpeaking: 4, globals: ['HermesInternal'] });
  expect(cost.audibleShare).toBeGreaterThan(0.95);
});
