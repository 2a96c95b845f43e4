import { Dimensions } from 'react-native';

import type { Device } from '@/api';

import { createChannels, createDevice, SERIAL } from './factories';
import { FakeServer } from './fake-server';
import { pressControl } from './interactions';
import { renderApp } from './render-app';
import type { TestOptions } from './store';

export function setWindowWidth(width: number): void {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale: 1 } });
}

beforeEach(() => setWindowWidth(390));

/** Input 3 is "Door", output 1 is the critical "Pump", and output 2 is "Yard light". */
export function createSiteServer(overrides: Partial<Device> = {}): FakeServer {
  return new FakeServer({
    devices: [createDevice(overrides)],
    channels: createChannels([
      { kind: 'in', index: 3, label: 'Door', onText: 'Open', offText: 'Closed' },
      {
        kind: 'out',
        index: 1,
        label: 'Pump',
        onText: 'Running',
        offText: 'Stopped',
        critical: true,
      },
      { kind: 'out', index: 2, label: 'Yard light' },
    ]),
  });
}

export function renderDashboard(server = createSiteServer(), adapters?: TestOptions['adapters']) {
  return renderApp({
    server,
    adapters,
    route: { name: 'DeviceDashboard', params: { serial: SERIAL } },
  });
}

export async function renderOutputs(
  server = createSiteServer(),
  adapters?: TestOptions['adapters'],
) {
  const context = await renderDashboard(server, adapters);
  await pressControl('tab', /^Outputs/);
  return context;
}
