import { screen } from '@testing-library/react-native';

import { createDevices, createDeviceState, SERIAL } from '@/testing/factories';
import { FakeServer } from '@/testing/fake-server';
import { advanceTime, runAndFlush } from '@/testing/flush';
import { openTab, pressButton } from '@/testing/interactions';
import { cancelSwipeBack, finishPush, startSwipeBack } from '@/testing/native-stack';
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

  function reportSecondDevice(server: FakeServer) {
    return server.emit('state', createDeviceState({ serial: server.devices[1].serial, inputs: 1 }));
  }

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

  it('renders no card below a dashboard', async () => {
    const { server } = await renderDevices();
    await pressButton(/^Site 0,/);
    await finishPush();

    expect(await recordRenders(() => reportSecondDevice(server))).toEqual([]);
  });

  it('renders no card while another tab is open', async () => {
    const { server } = await renderDevices();
    await openTab('Settings');

    expect(await recordRenders(() => reportSecondDevice(server))).toEqual([]);
  });

  it('renders no card after a cancelled swipe back', async () => {
    const { server } = await renderDevices();
    await pressButton(/^Site 0,/);
    await startSwipeBack();
    await cancelSwipeBack();

    expect(await recordRenders(() => reportSecondDevice(server))).toEqual([]);
  });

  it('renders no card during a swipe back to another tab', async () => {
    const { server } = await renderDevices();
    await openTab('Settings');
    await pressButton(/Mina Park/);
    await startSwipeBack();

    expect(await recordRenders(() => reportSecondDevice(server))).toEqual([]);
  });

  it('renders only the changed card, once, for a visit to another tab', async () => {
    const { server } = await renderDevices();

    const renderedIds = await recordRenders(async () => {
      await openTab('Settings');
      await reportSecondDevice(server);
      await reportSecondDevice(server);
      await openTab('Devices');
    });

    expect(renderedIds).toEqual([server.devices[1].serial]);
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

it('renders no dashboard row below History', async () => {
  const { server, navigation } = await renderDashboard();
  await runAndFlush(() => navigation.navigate('History', { serial: SERIAL }));

  const renderedIds = await recordRenders(() =>
    server.emit('state', createDeviceState({ inputs: 0b100 })),
  );

  expect(renderedIds).toEqual([]);
});
