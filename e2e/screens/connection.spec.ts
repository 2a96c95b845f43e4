import { expect, type Route } from '@playwright/test';

import { test } from './fixtures';
import { SimulatedModule } from '../support/panel';
import type { Phone } from '../support/phone';

const SCREEN_DATA_URL = /\/(alarms|channels|events|timeline|alarm-rules|members|pairing)(\?.*)?$/;
const OWNER_SCREEN_TITLES = ['Channel editor', 'Alarm settings', 'Members', 'Pairing'];

const REQUEST_STATES = [
  {
    state: 'loading',
    handleRequest: () => undefined,
    getContent: (phone: Phone) => phone.getControl('Loading', 'progressbar'),
  },
  {
    state: 'error',
    handleRequest: (route: Route) => route.fulfill({ status: 500, json: {} }),
    getContent: (phone: Phone) => phone.getControl('Retry'),
  },
];

for (const { state, handleRequest, getContent } of REQUEST_STATES) {
  test(`${state} states`, async ({ owner, module, openApp, inspectScreen }) => {
    const phone = await openApp();
    const content = getContent(phone);
    await phone.page.route('**/devices', handleRequest);
    await phone.page.route(SCREEN_DATA_URL, handleRequest);
    await phone.signIn(owner.session.user.email);
    await inspectScreen(`devices-${state}`, content);
    await phone.page.unroute('**/devices');
    await phone.page.reload();

    await phone.openTab('Alarms');
    await inspectScreen(`alarms-${state}`, content);
    await phone.openTab('Devices');
    await phone.getDeviceCard(module).click();
    await inspectScreen(`dashboard-${state}`, content);
    await phone.tap('History');
    await inspectScreen(`history-${state}`, content);
    await phone.tap('Back');
    await phone.tap('Device settings');
    for (const title of OWNER_SCREEN_TITLES) {
      await phone.tap(new RegExp(`^${title}`));
      await inspectScreen(`${title.toLowerCase().replace(' ', '-')}-${state}`, content);
      await phone.tap('Back');
    }
  });
}

test('an offline phone', async ({ demo, openApp, inspectScreen }) => {
  const phone = await openApp(demo.owner);
  const banner = phone.getText('Last synced');
  await phone.openTab('Alarms');
  await expect(phone.getText('Still High')).toBeVisible();
  await phone.openTab('Devices');
  await phone.openDashboard(demo.pumpStation);
  await phone.showOutputs();
  await phone.tap('History');
  await expect(phone.getText('Wet well level – High')).toBeVisible();

  phone.network.disconnect();

  await inspectScreen('history-offline', banner);
  await phone.tap('Back');
  await inspectScreen('dashboard-offline', banner);
  await phone.tap('Device settings');
  await inspectScreen('device-settings-offline', phone.getText('About this module'));
  await phone.tap('Back');
  await phone.tap('Back');
  await inspectScreen('devices-offline', banner);
  await phone.openTab('Alarms');
  await inspectScreen('alarms-offline', banner);
});

test('a refused push registration and a render error', async ({
  owner,
  module,
  openApp,
  inspectScreen,
}) => {
  const phone = await openApp();
  // The panel's own setting would apply to every test that is running.
  await phone.page.route('**/push-gateway', (route) => route.fulfill({ json: { mode: 'refuse' } }));
  await phone.signIn(owner.session.user.email);
  await phone.openTab('Settings');
  await inspectScreen('settings-push-refused', phone.getText('couldn’t register'));
  await phone.page.route('**/members', (route) => route.fulfill({ json: [null] }));
  await phone.openTab('Devices');
  await phone.openDeviceSettings(module);
  await phone.tap(/^Members/);
  await inspectScreen('recovery', phone.getControl('Reopen Relaywatch'));
});

test('a device that has never reported', async ({ owner, openApp, inspectScreen }) => {
  const module = await SimulatedModule.create();
  await module.setFaults({ linkState: 'down' });
  await owner.submitClaim(module, 'North pump');
  const phone = await openApp(owner);
  await phone.getDeviceCard(module).click();
  await inspectScreen('dashboard-no-data', phone.getControl('Input 1 – No data yet'));
});
