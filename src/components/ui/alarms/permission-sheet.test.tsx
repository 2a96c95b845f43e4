import { screen } from '@testing-library/react-native';

import { createTestAlarmAdapters } from '@/testing/alarm-adapters';
import { FakeServer } from '@/testing/fake-server';
import { pressButton } from '@/testing/interactions';
import { renderWithStore } from '@/testing/render-with-store';
import { stopTestApp } from '@/testing/store';

import { PermissionSheet } from './permission-sheet';

jest.useFakeTimers();

const TITLE = 'Get alarms when the app is closed';

function renderSheet({ permission = 'requestable', server, adapters } = {}) {
  const { notificationCenter } = createTestAlarmAdapters();
  notificationCenter.permission = permission;
  return renderWithStore(<PermissionSheet />, {
    server,
    adapters: { ...adapters, notificationCenter },
  });
}

it('says why before the system asks', async () => {
  const { adapters } = await renderSheet();

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
  expect(adapters.notificationCenter.permission).toBe('requestable');
});

it('registers the token once the user agrees', async () => {
  const { server } = await renderSheet();

  await pressButton('Turn on notifications');

  expect(server.getRequests('PUT /me/push-token')).toHaveLength(1);
});

it('does not return at the next launch after "Not now"', async () => {
  const { database } = (await renderSheet()).adapters;
  await pressButton('Not now');
  await stopTestApp();

  await renderSheet({ adapters: { database } });

  expect(screen.queryByText(TITLE)).toBeNull();
});

it('waits until the user has a device', async () => {
  await renderSheet({ server: new FakeServer({ devices: [] }) });

  expect(screen.queryByText(TITLE)).toBeNull();
});

it.each(['granted', 'denied'])('stays closed if the permission is %s', async (permission) => {
  await renderSheet({ permission });

  expect(screen.queryByText(TITLE)).toBeNull();
});
