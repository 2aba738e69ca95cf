import {join} from 'node:path';
import {expect, test, type Page} from '@playwright/test';

export const SCREENSHOT_DIRECTORY = join(__dirname, '../../screenshots');

const ANIMATION_DURATION_MS = 600;

/** Saves `screenshots/VARIANT/NAME.png`, where `name` is `area/screen-state`. */
export async function capture(page: Page, name: string) {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await expect(page.locator('[data-map="drawing"]:visible')).toHaveCount(0);
  await page.screenshot({
    path: join(SCREENSHOT_DIRECTORY, test.info().project.name, `${name}.png`),
  });
}
