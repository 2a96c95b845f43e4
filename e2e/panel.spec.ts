import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { PANEL_URL } from './support/urls';

test('an input flipped on the panel changes its dashboard row', async ({
  owner,
  module,
  openApp,
  page,
}) => {
  const phone = await openApp(owner);
  await phone.openDashboard(module);
  await page.goto(PANEL_URL);

  const card = page.getByLabel(module.serial);
  await card.getByRole('switch', { name: 'Input 7' }).click();

  await expect(phone.getControl('Input 7 – ON')).toBeVisible();
});

test('the panel shows a name with markup as text', async ({ owner, page }) => {
  const name = '<b>Well</b> & <img src=x>';
  const module = await owner.claimModule(name);

  await page.goto(PANEL_URL);

  await expect(page.getByLabel(module.serial).getByRole('heading', { level: 2 })).toHaveText(name);
});
