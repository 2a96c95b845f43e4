import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

import { Account } from '../support/account';
import { applyColorScheme, listColorSchemes, type ColorScheme } from '../support/colors';
import { test as base } from '../support/fixtures';
import { panel, SimulatedModule } from '../support/panel';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export interface ScreenOptions {
  /** When set, each screen is saved there instead of being checked for accessibility. */
  screenshotDirectory: string | undefined;
}

interface Fixtures {
  /** A copy of the demo data for this test. */
  demo: { owner: Account; viewerEmail: string; pumpStation: SimulatedModule };
  /** Waits for `content`, and then checks or saves its page in light and dark. */
  inspectScreen: (name: string, content: Locator) => Promise<void>;
}

async function listViolations(page: Page, colorScheme: ColorScheme) {
  // Legacy mode runs in the page itself, without opening a second one for each check.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  // Only colours differ between the schemes.
  const rules = colorScheme === 'light' ? axe.withTags(WCAG_TAGS) : axe.withRules('color-contrast');
  const { violations } = await rules.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

export const test = base.extend<ScreenOptions & Fixtures>({
  screenshotDirectory: [undefined, { option: true }],

  contextOptions: { reducedMotion: 'reduce' },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  demo: async ({}, provide) => {
    const emails = await panel.request<{ owner: string; viewer: string }>('POST', '/demo-data');
    const owner = await Account.signIn(emails.owner);
    const device = (await owner.listDevices()).find(({ name }) => name === 'Pump station 2');
    await provide({
      owner,
      viewerEmail: emails.viewer,
      pumpStation: new SimulatedModule(device!.serial),
    });
  },

  inspectScreen: async ({ screenshotDirectory }, provide) => {
    await provide(async (name, content) => {
      const page = content.page();
      await expect(content, name).toBeVisible();
      // A phone has no hover state.
      await page.mouse.move(0, 0);
      for (const colorScheme of await listColorSchemes(page)) {
        await applyColorScheme(page, colorScheme);
        if (screenshotDirectory) {
          await page.screenshot({
            path: path.join(screenshotDirectory, `${name}.${colorScheme}.png`),
          });
        } else {
          expect
            .soft(await listViolations(page, colorScheme), `${name}, ${colorScheme}`)
            .toEqual([]);
        }
      }
    });
  },
});
