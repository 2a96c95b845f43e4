import { test } from './fixtures';
import { Account } from '../support/account';

test('device list and dashboard', async ({ demo, openApp, inspectScreen }) => {
  const phone = await openApp(demo.owner);
  await inspectScreen('devices', phone.getText('4 online'));
  await phone.openDashboard(demo.pumpStation);
  await inspectScreen('dashboard-inputs', phone.getText('Mains power'));
  await phone.showOutputs();
  await inspectScreen('dashboard-outputs', phone.getText('Inlet valve'));
  await phone.tap('Pump 1', 'switch');
  await inspectScreen('dashboard-critical-output', phone.getControl('Switch to Stopped'));
  await phone.tap('Cancel');
  await phone.tap(/^Pump 1 – /);
  await inspectScreen('channel-detail', phone.getText('Starts'));
  await phone.tap('Close');
  await phone.tap('Back');

  await Promise.all([1, 2, 3, 4].map((number) => demo.owner.claimModule(`Well ${number}`)));
  const searchField = phone.page.getByLabel('Search by name or serial');
  await inspectScreen('devices-search', searchField);
  await searchField.fill('Tower');
  await inspectScreen('devices-no-match', phone.getText('No matching devices'));
});

test('an unanswered command', async ({ demo, openApp, inspectScreen }) => {
  await demo.pumpStation.setFaults({ commandBehavior: 'ignore' });
  const phone = await openApp(demo.owner);
  await phone.openDashboard(demo.pumpStation);
  await phone.showOutputs();
  await phone.tap('Inlet valve', 'switch');
  await inspectScreen('dashboard-no-response', phone.getText('No response from device'));
  await phone.tap('Yard light', 'switch');
  await inspectScreen('dashboard-pending', phone.getText('Waiting for device…'));
});

test("a viewer's screens", async ({ demo, openApp, inspectScreen }) => {
  const phone = await openApp(await Account.signIn(demo.viewerEmail));
  await phone.openDashboard(demo.pumpStation);
  await phone.showOutputs();
  await inspectScreen('dashboard-viewer', phone.getText('Monitoring only'));
  await phone.tap(/^Alarms/);
  await inspectScreen('device-alarms-viewer', phone.getText('Still High'));
});

test('History', async ({ demo, openApp, inspectScreen }) => {
  const phone = await openApp(demo.owner);
  await phone.openDashboard(demo.pumpStation);
  await phone.tap('History');
  await inspectScreen('history', phone.getText('Wet well level – High'));
  await phone.tap('Channel');
  await inspectScreen('history-channel-filter', phone.getControl('All channels', 'radio'));
  await phone.tap(/Mains power/, 'radio');
  await inspectScreen('history-no-match', phone.getText('Nothing matches'));
  await phone.tap('Clear filters');
  await phone.tap('Last 90 days');
  await phone.tap('Choose dates', 'radio');
  await inspectScreen('history-date-filter', phone.getControl('Show these dates'));
  await phone.tap('Close');
  await phone.page.route('**/events/export*', () => undefined);
  await phone.tap('Export as CSV');
  await inspectScreen('history-export', phone.getText('Exporting history'));
});
