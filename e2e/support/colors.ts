import type { Locator } from '@playwright/test';

// The theme's greys have a slight blue tint. Its colours differ by over 80 between components.
const MAX_GREY_COMPONENT_RANGE = 30;

export async function isGrey(locator: Locator, property: 'color' | 'backgroundColor') {
  const color = await locator.evaluate(
    (element, name) => getComputedStyle(element)[name],
    property,
  );
  const components = [...color.matchAll(/\d+/g)].slice(0, 3).map(Number);
  return Math.max(...components) - Math.min(...components) <= MAX_GREY_COMPONENT_RANGE;
}
