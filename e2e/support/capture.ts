import {join} from 'node:path';
import {expect, test, type Page} from '@playwright/test';
import {findTextDefects} from './textDefects';

export const SCREENSHOT_DIRECTORY = join(__dirname, '../../screenshots');

const ANIMATION_DURATION_MS = 600;
const MAP_TIMEOUT_MS = 45_000;

/**
 * Saves `screenshots/VARIANT/NAME.png`, where `name` is `area/screen-state`.
 * A text defect fails the test only at its end, so the later images are still saved.
 */
export async function capture(page: Page, name: string) {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const drawingMaps = page.locator('[data-map="drawing"]:visible');
  // A map is also idle between two camera moves, so it must be idle after the screenshot too.
  await expect(async () => {
    await expect(drawingMaps).toHaveCount(0);
    await page.screenshot({
      path: join(SCREENSHOT_DIRECTORY, test.info().project.name, `${name}.png`),
    });
    expect(await drawingMaps.count()).toBe(0);
  }).toPass({timeout: MAP_TIMEOUT_MS});
  const defects = await findTextDefects(page);
  expect.soft(defects.join('\n'), `Text defects on ${name}`).toBe('');
}
