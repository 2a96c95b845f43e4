import { renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { REQUEST_TIMEOUT_MS } from '@/api/http-client';
import type { EventFilter } from '@/store/events/event-filter';
import { MAX_LIVE_EVENT_COUNT } from '@/store/events/slice';
import { PAGE_SIZE } from '@/store/events/thunks';
import { createDevice, createEvent, createEvents, SERIAL } from '@/testing/factories';
import { FakeServer } from '@/testing/fake-server';
import { advanceTime, runAndFlush } from '@/testing/flush';
import { startTestStore, stopTestApp, type TestOptions } from '@/testing/store';

import { useEventList } from './use-event-list';

jest.useFakeTimers();

const HISTORY: EventFilter = { source: 'events', serial: SERIAL };
const EVENTS_ROUTE = 'GET /devices/:serial/events';

async function renderList(options: TestOptions, filter: EventFilter = HISTORY) {
  const context = await startTestStore(options);
  const { result } = renderHook(() => useEventList(filter), {
    wrapper: ({ children }) => <Provider store={context.store}>{children}</Provider>,
  });
  await runAndFlush();
  return { ...context, result, loadMore: () => runAndFlush(() => result.current.loadMore()) };
}

function renderHistory(eventCount: number) {
  return renderList({ server: new FakeServer({ events: createEvents(eventCount) }) });
}

it('loads one page at first', async () => {
  const { result, server } = await renderHistory(120);

  expect(result.current).toMatchObject({
    events: server.events.slice(0, PAGE_SIZE),
    hasMore: true,
  });
});

it('pages to the end without skipping or repeating an event', async () => {
  const { result, server, loadMore } = await renderHistory(120);

  await loadMore();
  await loadMore();

  expect(result.current).toMatchObject({ events: server.events, hasMore: false });
});

it('keeps a live event that arrives while the next page is loading', async () => {
  const { result, server, loadMore } = await renderHistory(60);
  const deliverPage = server.delayResponses(EVENTS_ROUTE);
  await loadMore();
  const liveEvent = createEvent();

  await server.emit('event', liveEvent);
  await runAndFlush(deliverPage);

  expect(result.current.events).toEqual([liveEvent, ...server.events]);
});

it('keeps a live event that the response to a refresh lacks', async () => {
  const { result, server } = await renderHistory(1);
  const deliverPage = server.delayResponses(EVENTS_ROUTE);
  await runAndFlush(result.current.refresh);
  const liveEvent = createEvent();

  await server.emit('event', liveEvent);
  await runAndFlush(deliverPage);

  expect(result.current.events).toEqual([liveEvent, ...server.events]);
});

it('leaves a buffered event that is older than the loaded pages to its own page', async () => {
  const { result, server, loadMore } = await renderHistory(60);
  const bufferedEvent = createEvent({ at: '2020-01-01T00:00:00Z' });
  server.events.push(bufferedEvent);

  await server.emit('event', bufferedEvent);
  await loadMore();

  expect(result.current.events).toEqual(server.events);
});

it('lists an alarm once although it arrives as `alarm` and as `event`', async () => {
  const { result, server } = await renderList({}, { source: 'alarms' });
  const alarm = createEvent({ type: 'alarm', severity: 'alarm' });

  await server.emit('alarm', alarm);
  await server.emit('event', alarm);

  expect(result.current.events).toEqual([alarm]);
});

it('removes an event that no longer matches the filter', async () => {
  const alarm = createEvent({ type: 'alarm', severity: 'alarm' });
  const server = new FakeServer({ events: [alarm] });
  const { result } = await renderList({ server }, { source: 'alarms', activeOnly: true });

  await server.emit('event', { ...alarm, ackAt: alarm.at, clearedAt: alarm.at });

  expect(result.current.events).toEqual([]);
});

it('gains the alarms of a device that the user joins', async () => {
  const { result, server } = await renderList({}, { source: 'alarms' });
  server.devices.push(createDevice({ serial: 'JOINED' }));
  server.events.push(createEvent({ deviceId: 'JOINED', severity: 'info' }));

  await server.emit('device.updated', { serial: 'JOINED' });

  expect(result.current.events).toEqual(server.events);
});

it('fetches missed events after a reconnect, and keeps its length', async () => {
  const { result, server, loadMore } = await renderHistory(300);
  for (let pageCount = 1; pageCount < 5; pageCount += 1) {
    await loadMore();
  }
  await server.setReachable(false);
  server.events.unshift(createEvent());

  await server.setReachable(true);

  expect(result.current.events).toEqual(server.events.slice(0, 5 * PAGE_SIZE));
});

it('keeps its events when a refresh fails', async () => {
  const { result, server } = await renderHistory(3);
  await server.setReachable(false);

  await runAndFlush(result.current.refresh);

  expect(result.current).toMatchObject({ events: server.events, error: { code: 'network' } });
});

it('drops its oldest events under a flood, and can page back to them', async () => {
  const { result, server, loadMore } = await renderHistory(0);
  server.events = createEvents(MAX_LIVE_EVENT_COUNT + 10);

  for (const event of [...server.events].reverse()) {
    await server.emit('event', event);
  }
  expect(result.current.events).toHaveLength(MAX_LIVE_EVENT_COUNT);
  await loadMore();

  expect(result.current.events).toEqual(server.events);
});

it('shows its cached pages after a cold start without a network', async () => {
  const { server, adapters, loadMore } = await renderHistory(60);
  await loadMore();
  await stopTestApp();
  await server.setReachable(false);

  const { result } = await renderList({ server, adapters: { database: adapters.database } });

  expect(result.current.events).toEqual(server.events);
});

it('leaves no gap when it pages on after a failed refetch', async () => {
  const { result, server, loadMore } = await renderHistory(PAGE_SIZE + 1);
  await server.setReachable(false);
  server.events.unshift(createEvent());
  const deliverResponses = server.delayResponses(EVENTS_ROUTE);
  await server.setReachable(true);
  await advanceTime(REQUEST_TIMEOUT_MS);
  deliverResponses();

  await loadMore();

  expect(result.current.events).toEqual(server.events);
});
