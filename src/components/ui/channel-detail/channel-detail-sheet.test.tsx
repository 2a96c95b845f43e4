import { screen } from '@testing-library/react-native';

import type { Timeline } from '@/api';
import { createChannel, createDevice, createEvent, SERIAL } from '@/testing/factories';
import { FakeServer } from '@/testing/fake-server';
import { pressControl } from '@/testing/interactions';
import { renderWithStore } from '@/testing/render-with-store';

import { buildBarPath } from './bar-path';
import { ChannelDetailSheet } from './channel-detail-sheet';

const TIMELINE_ROUTE = 'GET /devices/:serial/timeline';
const PUMP = createChannel({ kind: 'out', index: 1, label: 'Pump 1', onText: 'Running' });

function createTimeline(overrides: Partial<Timeline> = {}): Timeline {
  return {
    start: '2027-01-07T14:00:00Z',
    end: '2027-01-08T14:00:00Z',
    onSec: 32_820,
    offlineSec: 6060,
    noDataSec: 0,
    startCount: 7,
    buckets: [],
    lastChange: createEvent({ type: 'command', value: true, userName: 'Night shift' }),
    ...overrides,
  };
}

function renderSheet({ timeline = createTimeline(), device = createDevice({ outputs: 1 }) } = {}) {
  const server = new FakeServer({ devices: [device] });
  server.handle(TIMELINE_ROUTE, () => timeline);
  return renderWithStore(
    <ChannelDetailSheet serial={SERIAL} channel={PUMP} onClose={jest.fn()} />,
    { server },
  );
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 14, 11) });
});

it('shows time on, starts and time offline', async () => {
  await renderSheet();

  expect(await screen.findByText('9 h 07')).toBeVisible();
  expect(screen.getByText('7')).toBeVisible();
  expect(screen.getByText('1 h 41')).toBeVisible();
});

it('says who switched the output', async () => {
  await renderSheet();

  expect(await screen.findByText('Running since 14:11 · switched by Night shift')).toBeVisible();
});

it('does not claim the present state of an offline device', async () => {
  await renderSheet({
    device: createDevice({ outputs: 1, online: false, lastSeenAt: '2027-01-01T00:00:00Z' }),
  });

  expect(await screen.findByText(/^Last seen changing to Running/)).toBeVisible();
});

it('says how much time has no data', async () => {
  await renderSheet({ timeline: createTimeline({ noDataSec: 600 }) });

  expect(await screen.findByText(/unknown for 10 min/)).toBeVisible();
});

it('requests the chosen range', async () => {
  const { server } = await renderSheet();

  await pressControl('tab', '7 days');

  expect(server.getRequests(TIMELINE_ROUTE).at(-1)?.query).toEqual({
    channelKind: 'out',
    channelIndex: 1,
    range: '7d',
  });
});

it('refetches when the channel changes', async () => {
  const { server } = await renderSheet();
  await screen.findByText('7');
  server.handle(TIMELINE_ROUTE, () => createTimeline({ startCount: 8 }));

  await server.emit('event', createEvent({ type: 'output', channelKind: 'out' }));

  expect(await screen.findByText('8')).toBeVisible();
});

it('shows no totals while the phone is offline', async () => {
  const { server } = await renderSheet();

  await server.setReachable(false);

  expect(await screen.findByText('The timeline needs a connection')).toBeVisible();
  expect(screen.queryByText('9 h 07')).toBeNull();
});

describe('chart', () => {
  function buildPath(onDurationsSec: number[]): string {
    const buckets = onDurationsSec.map((onSec) => ({ onSec, offlineSec: 0, noDataSec: 0 }));
    return buildBarPath(
      createTimeline({ buckets }),
      { width: 20, height: 8 },
      ({ onSec }) => onSec,
    );
  }

  it('draws a period across two buckets without a gap', () => {
    expect(buildPath([21_600, 10_800])).toBe('M5.00 0V8H10.00V0ZM10.00 0V8H12.50V0Z');
  });

  it('draws a short pulse visibly', () => {
    expect(buildPath([0.1, 0])).toBe('M0.00 0V8H0.60V0Z');
  });
});
