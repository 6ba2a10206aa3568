import type { Page } from 'playwright-core';
import { approve, askToJoin, button, startRide } from '../harness';
import type { Stage, VisitorOptions } from '../harness';

/** No tones of the app's own, so that the speaker plays only music and voices. */
const QUIET = { settings: { sounds: false } };

/** Browsers on Active Ride, the first of them the host. */
export async function rideTogether(stage: Stage, rideName: string, riders: Record<string, VisitorOptions>) {
  const names = Object.keys(riders);
  const browsers = await Promise.all(names.map((name) => stage.rider(name, { ...QUIET, ...riders[name] })));
  const host = browsers[0]!.page;
  await startRide(host, rideName);
  for (const [index, { page }] of browsers.entries()) {
    if (page === host) continue;
    await askToJoin(page, rideName);
    await approve(host, names[index]!);
  }
  return browsers;
}

/** On the Queue screen. */
export async function addSong(page: Page, title: string): Promise<void> {
  await page.getByLabel('Search songs').fill(title);
  await button(page, `Add ${title}`).click();
  await button(page, `Added ${title}`).waitFor();
  await page.getByLabel('Search songs').clear();
}

export const musicBar = (page: Page) => page.getByRole('group', { name: 'Music', exact: true });
export const currentSong = (page: Page) => page.getByRole('group', { name: 'Current song' });
