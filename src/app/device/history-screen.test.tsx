import { act, fireEvent, screen, within } from '@testing-library/react-native';

import type { Event } from '@/api';
import { SERVER_URL } from '@/testing/adapters';
import { createChannels, createDevice, createEvent, SERIAL } from '@/testing/factories';
import { createApiError, FakeServer, SESSION_TOKEN } from '@/testing/fake-server';
import { pressButton, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/render-app';

const EVENTS_ROUTE = 'GET /devices/:serial/events';
const COMMAND: Partial<Event> = {
  type: 'command',
  channelKind: 'out',
  label: 'Pump 1',
  stateText: 'Running',
  userId: 'another-user',
  userName: 'Night shift',
  commandResult: 'acked',
};

function renderHistory(server = new FakeServer({ events: [createEvent(), createEvent(COMMAND)] })) {
  return renderApp({ server, route: { name: 'History', params: { serial: SERIAL } } });
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 14, 32) });
});

describe('list', () => {
  it('shows a command with its user, channel, value and result', async () => {
    await renderHistory(new FakeServer({ events: [createEvent(COMMAND)] }));

    const row = within(screen.getByTestId('event-row'));
    expect(row.getByText('Pump 1 → Running')).toBeVisible();
    expect(row.getByText('Night shift · confirmed by device')).toBeVisible();
  });

  it('names the last operator', async () => {
    const lastOperator = {
      userId: 'another-user',
      userName: 'Night shift',
      at: new Date(2027, 0, 8, 14, 11).toISOString(),
    };
    await renderHistory(new FakeServer({ devices: [createDevice({ lastOperator })] }));

    expect(screen.getByTestId('last-operator')).toHaveTextContent(/Night shiftToday 14:11/);
  });

  it('groups events by day', async () => {
    const events = [createEvent(), createEvent({ at: new Date(2027, 0, 7, 23, 59).toISOString() })];
    await renderHistory(new FakeServer({ events }));

    expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  });

  it('renames its day header after midnight', async () => {
    const { server } = await renderHistory();
    jest.setSystemTime(new Date(2027, 0, 9));

    await server.sendHeartbeat();

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  });

  it('adds an event that arrives live', async () => {
    const { server } = await renderHistory();

    await server.emit('event', createEvent({ text: 'Mains power – Lost' }));

    expect(screen.getByText('Mains power – Lost')).toBeVisible();
  });

  it('says when there is no history', async () => {
    await renderHistory(new FakeServer());

    expect(screen.getByText('No history yet')).toBeVisible();
  });

  it('loads the list on Retry after a server error', async () => {
    const server = new FakeServer();
    server.handle(EVENTS_ROUTE, () =>
      Promise.reject(createApiError(500, 'internalServerError', 'Error')),
    );
    await renderHistory(server);
    server.handle(EVENTS_ROUTE, () => ({ items: [createEvent()], nextCursor: null }));

    await pressButton('Retry');

    expect(await screen.findByText('Door – Open')).toBeVisible();
  });

  it('keeps the events and disables the export while offline', async () => {
    const { server } = await renderHistory();

    await server.setReachable(false);

    expect(await screen.findByText(/Last synced 14:32/)).toBeVisible();
    expect(screen.getByText('Door – Open')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Export as CSV' })).toBeDisabled();
  });
});

describe('filters', () => {
  it('filters by type', async () => {
    await renderHistory();

    await pressButton('Commands');

    expect(await screen.findByTestId('event-row')).toHaveTextContent(/Pump 1/);
  });

  it('filters by channel', async () => {
    const channels = createChannels([{ kind: 'in', index: 1, label: 'Door' }]);
    await renderHistory(
      new FakeServer({ channels, events: [createEvent(), createEvent(COMMAND)] }),
    );

    await pressButton('Channel');
    await pressControl('radio', /^Door/);

    expect(await screen.findByTestId('event-row')).toHaveTextContent(/Door – Open/);
  });

  it('starts the last 7 days at local midnight', async () => {
    const { server } = await renderHistory();

    await pressButton('Last 90 days');
    await pressControl('radio', 'Last 7 days');

    expect(server.getRequests(EVENTS_ROUTE).at(-1)?.query.from).toBe(
      new Date(2027, 0, 2).toISOString(),
    );
  });

  it('moves the first day back when the last day is set before it', async () => {
    const { server } = await renderHistory();

    await pressButton('Last 90 days');
    await pressControl('radio', 'Choose dates');
    fireEvent(screen.getByLabelText('To'), 'change', new Date(2027, 0, 3, 14, 32));
    await pressButton('Show these dates');

    expect(server.getRequests(EVENTS_ROUTE).at(-1)?.query).toMatchObject({
      from: new Date(2027, 0, 3).toISOString(),
      to: new Date(2027, 0, 4).toISOString(),
    });
  });

  it('offers to clear filters that match nothing', async () => {
    await renderHistory();
    await pressButton('Connection');

    await pressButton('Clear filters');

    expect(await screen.findAllByTestId('event-row')).toHaveLength(2);
  });
});

describe('export', () => {
  it('downloads the current filter with the session token and the time zone', async () => {
    const { adapters } = await renderHistory();
    await pressButton('Commands');

    await pressButton('Export as CSV');

    expect(adapters.fileSharer.downloadFile.mock.lastCall?.[0]).toMatchObject({
      url: expect.stringContaining(
        `${SERVER_URL}/devices/${SERIAL}/events/export?type=command&timeZone=`,
      ),
      headers: { Authorization: `Bearer ${SESSION_TOKEN}` },
    });
  });

  it('shares the downloaded file', async () => {
    const { adapters } = await renderHistory();

    await pressButton('Export as CSV');

    expect(adapters.fileSharer.shareCsvFile).toHaveBeenCalledWith(
      `file:///cache/${SERIAL}-history.csv`,
    );
  });

  async function startEndlessExport() {
    const { adapters } = await renderHistory();
    adapters.fileSharer.downloadFile.mockReturnValue(new Promise(() => {}));
    await pressButton('Export as CSV');
    return adapters.fileSharer.downloadFile.mock.lastCall![0];
  }

  it('shows how much has been downloaded', async () => {
    const download = await startEndlessExport();

    await act(async () => download.onProgress(250_000));

    expect(screen.getByText('250 kB downloaded')).toBeVisible();
  });

  it('aborts the download on Cancel', async () => {
    const download = await startEndlessExport();

    await pressButton('Cancel');

    expect(download.signal.aborted).toBe(true);
  });

  it('reports a failed download and shares nothing', async () => {
    const { adapters } = await renderHistory();
    adapters.fileSharer.downloadFile.mockRejectedValue(new Error('connection reset'));

    await pressButton('Export as CSV');

    expect(await screen.findByText('Couldn’t export history')).toBeOnTheScreen();
    expect(adapters.fileSharer.shareCsvFile).not.toHaveBeenCalled();
  });
});
