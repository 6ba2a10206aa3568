import { fileURLToPath } from 'node:url';
import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';

const MIN_TARGET_PT = 56;

/** Runs in the page. */
function layoutFaults(minTargetPt: number): string[] {
  const shown = (selector: string) => [...document.querySelectorAll(selector)].filter((each) => each.checkVisibility());
  const named = (fault: string) => (element: Element) => `${fault}: ${element.ariaLabel ?? element.textContent}`;
  const small = shown('button, input, a, [role=switch], [role=radio]').filter((target) => {
    const { width, height } = target.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < minTargetPt;
  });
  const outside = shown('[dir=auto], button').filter((element) => {
    const { left, right } = element.getBoundingClientRect();
    return left < -1 || right > innerWidth + 1;
  });
  return [...small.map(named('Too small to tap')), ...outside.map(named('Off the side'))];
}

/** Holds the screen to axe, the touch target size and the phone's width, in light and dark, and saves its pictures. */
export async function inspect(page: Page, name: string): Promise<void> {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.screenshot({
      path: fileURLToPath(new URL(`../screenshots/${name}-${colorScheme}.png`, import.meta.url)),
    });
    const { violations } = await page.evaluate<axe.AxeResults>(`axe.run({ resultTypes: ['violations'] })`);
    const faults = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
    );
    expect.soft(faults, `${name}, ${colorScheme}`).toEqual([]);
  }
  expect.soft(await page.evaluate(layoutFaults, MIN_TARGET_PT), name).toEqual([]);
}
