import {existsSync, mkdirSync, readdirSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {chromium, type FullConfig} from '@playwright/test';
import {SCREENSHOT_DIRECTORY} from './capture';

const IMAGES_PER_SHEET = 10;
const SHEET_STYLE = `
  body {display: grid; grid-template-columns: repeat(5, 1fr); gap: 12px; margin: 12px; background: #dde3ec; font: 14px sans-serif}
  figure {margin: 0}
  img {width: 100%; margin-top: 4px; border-radius: 16px}`;

/** Writes `sheets/VARIANT-AREA-N.png` for each area whose screenshots changed in this run. */
export default async function writeContactSheets({projects}: FullConfig) {
  const startTime = Date.now() - process.uptime() * 1000;
  const browser = await chromium.launch(projects[0].use.launchOptions);
  const page = await browser.newPage({viewport: {width: 1900, height: 400}});
  mkdirSync(join(SCREENSHOT_DIRECTORY, 'sheets'), {recursive: true});

  for (const {name: variant} of projects) {
    const variantDirectory = join(SCREENSHOT_DIRECTORY, variant);
    for (const area of existsSync(variantDirectory)
      ? readdirSync(variantDirectory)
      : []) {
      const directory = join(variantDirectory, area);
      const files = readdirSync(directory).sort();
      if (
        files.every(file => statSync(join(directory, file)).mtimeMs < startTime)
      ) {
        continue;
      }
      await page.goto(pathToFileURL(`${directory}/`).href);
      for (let index = 0; index * IMAGES_PER_SHEET < files.length; index += 1) {
        const figures = files
          .slice(index * IMAGES_PER_SHEET, (index + 1) * IMAGES_PER_SHEET)
          .map(file => `<figure>${file}<img src="${file}"></figure>`);
        await page.setContent(
          `<style>${SHEET_STYLE}</style>${figures.join('')}`,
        );
        await page.screenshot({
          path: join(
            SCREENSHOT_DIRECTORY,
            'sheets',
            `${variant}-${area}-${index + 1}.png`,
          ),
          fullPage: true,
        });
      }
    }
  }
  await browser.close();
}
