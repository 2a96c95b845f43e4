import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { SimulatedModule } from '../support/panel';

test('1. an account without devices sees the empty list', async ({ owner, openApp }) => {
  const phone = await openApp(owner);

  await expect(phone.getText('No devices yet — add one')).toBeVisible();
});

test('2. a valid serial and claim code add the device and open Wireless setup', async ({
  owner,
  openApp,
}) => {
  const module = await SimulatedModule.create();
  const { claimCode } = await module.getState();
  const phone = await openApp(owner);

  await phone.tap('Add device');
  await phone.submitClaim(module.serial, claimCode, 'North pump');

  await expect(phone.getControl('Wireless setup', 'heading')).toBeVisible();
  await phone.tap('Skip');
  await phone.tap('Back');
  await expect(phone.getControl(/^North pump.*Owner/)).toBeVisible();
});

test('3. a wrong claim code adds no device', async ({ owner, openApp }) => {
  const module = await SimulatedModule.create();
  const { claimCode } = await module.getState();
  const wrongCode = claimCode === '000000' ? '000001' : '000000';
  const phone = await openApp(owner);

  await phone.tap('Add device');
  await phone.submitClaim(module.serial, wrongCode, 'North pump');

  await expect(phone.getText('Code does not match')).toBeVisible();
  expect(await owner.listDevices()).toEqual([]);
});
