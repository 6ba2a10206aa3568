import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { apiCaller, runCommand } from '../../testing';

it('does not let a suspended server write over the one that took its folder', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'suspended-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  function run() {
    const command = runCommand(folder);
    onTestFinished(() => command.stop('SIGKILL'));
    return command;
  }

  const suspended = run();
  await suspended.ready();
  void suspended.stop('SIGSTOP');
  const successor = run();
  const token = await successor.signIn('sam@example.com');
  await successor.stop('SIGKILL');

  // As `kill %1` does. A graceful stop would write a checkpoint that knows nothing of the new account.
  void suspended.stop('SIGTERM');
  expect((await suspended.stop('SIGCONT')).exitCode).toBe(1);
  expect((await apiCaller(await run().ready(), token)('account')).user.email).toBe('sam@example.com');
});
