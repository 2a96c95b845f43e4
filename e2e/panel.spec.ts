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

test('a command fails when the panel says so', async ({ owner, module, openApp, page }) => {
  const phone = await openApp(owner);
  await page.goto(PANEL_URL);
  await page.getByLabel(module.serial).getByLabel('Commands').selectOption({ label: 'Fail' });
  await expect.poll(() => module.getState()).toMatchObject({ commandBehavior: 'fail' });
  await phone.openDashboard(module);
  await phone.showOutputs();

  await phone.tap('Output 1', 'switch');

  await expect(phone.getText('The device couldn’t switch this output')).toBeVisible();
  await expect(phone.getControl('Output 1', 'switch')).not.toBeChecked();
});

test('the panel shows a name with markup as text', async ({ owner, page }) => {
  const name = '<b>Well</b> & <img src=x>';
  const module = await owner.claimModule(name);

  await page.goto(PANEL_URL);

  await expect(page.getByLabel(module.serial).getByRole('heading', { level: 2 })).toHaveText(name);
});
