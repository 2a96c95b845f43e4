import { expect, type Locator, type Page } from '@playwright/test';

import { waitForRendering } from './rendering';

export type ColorScheme = 'light' | 'dark';
type ColorProperty = 'color' | 'backgroundColor';

// The theme's greys have a slight blue tint. Its colours differ by over 80 between components.
const MAX_GREY_COMPONENT_RANGE = 30;

async function readRgb(locator: Locator, property: ColorProperty) {
  const color = await locator.evaluate(
    (element, name) => getComputedStyle(element)[name],
    property,
  );
  return [...color.matchAll(/\d+/g)].slice(0, 3).map(Number);
}

export async function isGrey(locator: Locator, property: ColorProperty) {
  const components = await readRgb(locator, property);
  return Math.max(...components) - Math.min(...components) <= MAX_GREY_COMPONENT_RANGE;
}

async function readRenderedScheme(page: Page): Promise<ColorScheme> {
  const components = await readRgb(page.locator('h1').first(), 'color');
  return Math.min(...components) > 127 ? 'dark' : 'light';
}

/** The rendered scheme comes first, which saves one switch. */
export async function listColorSchemes(page: Page): Promise<ColorScheme[]> {
  return (await readRenderedScheme(page)) === 'light' ? ['light', 'dark'] : ['dark', 'light'];
}

async function emulateScheme(page: Page, colorScheme: ColorScheme) {
  await page.emulateMedia({ colorScheme });
  await waitForRendering(page);
}

/** Retries: Chromium drops the change event if a render reads the media query before it fires. */
export async function applyColorScheme(page: Page, colorScheme: ColorScheme) {
  await expect(async () => {
    await emulateScheme(page, colorScheme);
    const renderedScheme = await readRenderedScheme(page);
    if (renderedScheme !== colorScheme) {
      await emulateScheme(page, renderedScheme);
    }
    expect(renderedScheme).toBe(colorScheme);
  }).toPass();
}
