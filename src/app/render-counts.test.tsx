import { screen } from '@testing-library/react-native';

import { createDevices, createDeviceState } from '@/testing/factories';
import { FakeServer } from '@/testing/fake-server';
import { advanceTime } from '@/testing/flush';
import { renderApp } from '@/testing/render-app';
import { renderDashboard, setWindowWidth } from '@/testing/render-dashboard';
import { recordRenders } from '@/testing/render-profiler';

jest.useFakeTimers();

jest.mock('@/components/ui/devices/device-card', () => {
  const { profileComponent } = jest.requireActual('@/testing/render-profiler');
  const { DeviceCard } = jest.requireActual('@/components/ui/devices/device-card');
  return { DeviceCard: profileComponent(DeviceCard, ({ serial }) => serial) };
});
jest.mock('@/components/ui/dashboard/channel-row', () => {
  const { profileComponent } = jest.requireActual('@/testing/render-profiler');
  const { ChannelRow } = jest.requireActual('@/components/ui/dashboard/channel-row');
  return { ChannelRow: profileComponent(ChannelRow, ({ channel }) => `row ${channel.label}`) };
});

describe('a list of 200 devices', () => {
  const renderDevices = () =>
    renderApp({ server: new FakeServer({ devices: createDevices(200) }) });

  it('mounts only the cards near the viewport', async () => {
    await renderDevices();

    expect(screen.getAllByTestId(/^device-card-/).length).toBeLessThan(20);
  });

  it('renders each mounted card once for its own report, at 50 reports a second', async () => {
    const { server } = await renderDevices();
    await advanceTime(1000);
    const serials = server.devices
      .filter((_, index) => index % 4 === 0)
      .map(({ serial }) => serial);
    const mountedSerials = serials.filter((serial) =>
      screen.queryByTestId(`device-card-${serial}`),
    );

    const renderedIds = await recordRenders(async () => {
      for (const serial of serials) {
        await server.emit('state', createDeviceState({ serial, inputs: 1 }));
        await advanceTime(20);
      }
    });

    expect(mountedSerials).not.toEqual([]);
    expect(renderedIds).toEqual(mountedSerials);
  });

  it('renders no card for a heartbeat or an unchanged refetch', async () => {
    const { server } = await renderDevices();

    const renderedIds = await recordRenders(async () => {
      await server.sendHeartbeat();
      await server.emit('device.updated', { serial: server.devices[0].serial });
    });

    expect(renderedIds).toEqual([]);
  });
});

it('renders one of 32 dashboard rows for one input change', async () => {
  setWindowWidth(820);
  const { server } = await renderDashboard();

  const renderedIds = await recordRenders(() =>
    server.emit('state', createDeviceState({ inputs: 0b100 })),
  );

  expect(renderedIds.filter((id) => id.startsWith('row'))).toEqual(['row Door']);
});
