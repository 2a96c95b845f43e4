/** Renders each SVG in assets/images to the PNG of the same name. */
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

const IMAGE_DIRECTORY = 'assets/images';

async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  const page = await browser.newPage();
  const fileNames = await readdir(IMAGE_DIRECTORY);
  for (const fileName of fileNames.filter((name) => name.endsWith('.svg'))) {
    const sourcePath = path.join(IMAGE_DIRECTORY, fileName);
    await page.setContent(await readFile(sourcePath, 'utf8'));
    await page
      .locator('svg')
      .screenshot({ path: sourcePath.replace(/\.svg$/, '.png'), omitBackground: true });
  }
  await browser.close();
}

void main();
