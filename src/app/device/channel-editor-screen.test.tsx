import { fireEvent, screen, within } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/api/http-client';
import { SAVE_DEBOUNCE_MS } from '@/components/ui/channel-editor/channel-autosave';
import { createChannel, SERIAL } from '@/testing/factories';
import { createApiError, FakeServer } from '@/testing/fake-server';
import { advanceTime, runAndFlush } from '@/testing/flush';
import { enterText, pressButton, pressControl, setSwitch } from '@/testing/interactions';
import { renderApp } from '@/testing/render-app';

jest.useFakeTimers();

const UPDATE_ROUTE = 'PUT /devices/:serial/channels';
const ROUTE = { name: 'ChannelEditor', params: { serial: SERIAL } } as const;

function acceptUpdates(server) {
  server.handle(UPDATE_ROUTE, ({ body }) => body.map(createChannel));
}

function rejectUpdates(server) {
  server.handle(UPDATE_ROUTE, () => Promise.reject(createApiError(500, 'internalError', '')));
}

function getUpdates(server) {
  return server.getRequests(UPDATE_ROUTE).map(({ body }) => body);
}

async function openChannel(name = /Input 3/) {
  const channels = [createChannel({ index: 3 }), createChannel({ kind: 'out' })];
  const server = new FakeServer({ channels });
  acceptUpdates(server);
  const context = await renderApp({ server, route: ROUTE });
  await pressButton(name);
  return context;
}

async function enterAndPause(label, text) {
  await enterText(label, text);
  await advanceTime(SAVE_DEBOUNCE_MS);
}

describe('editing', () => {
  it('previews the row before the save', async () => {
    await openChannel();

    await enterText('ON text', 'Open');

    expect(within(screen.getByLabelText('Preview')).getByText('Open')).toBeOnTheScreen();
    expect(screen.getByText('Saving…')).toBeOnTheScreen();
  });

  it('saves a burst of edits in one request that lists only the edited channel', async () => {
    const { server } = await openChannel();
    await enterText('Label', 'Door ');
    await pressControl('radio', 'Green');

    await enterAndPause('OFF text', 'Closed');

    expect(getUpdates(server)).toEqual([
      [
        {
          kind: 'in',
          index: 3,
          label: 'Door',
          onText: 'ON',
          offText: 'Closed',
          critical: false,
          color: '#17753D',
        },
      ],
    ]);
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('marks an output as critical', async () => {
    const { server } = await openChannel(/Output 1/);
    await setSwitch('Critical', true);

    await advanceTime(SAVE_DEBOUNCE_MS);

    expect(getUpdates(server)).toMatchObject([[{ kind: 'out', critical: true }]]);
  });

  it('offers no critical flag for an input', async () => {
    await openChannel();

    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('saves the valid fields while another one is invalid', async () => {
    const { server } = await openChannel();
    await enterText('Label', '  ');

    await enterAndPause('ON text', 'Open');

    expect(getUpdates(server)).toMatchObject([[{ label: 'Input 3', onText: 'Open' }]]);
    expect(screen.getByText('This can’t be empty')).toBeOnTheScreen();
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  it('keeps a trailing space that was typed before a save', async () => {
    await openChannel();

    await enterAndPause('Label', 'Main ');

    expect(screen.getByLabelText('Label').props.value).toBe('Main ');
  });

  it('sends an edit made during a request only after that request', async () => {
    const { server } = await openChannel();
    const deliverResponses = server.delayResponses(UPDATE_ROUTE);
    await enterAndPause('Label', 'Door');
    await enterAndPause('Label', 'Door 2');
    expect(getUpdates(server)).toHaveLength(1);

    await runAndFlush(deliverResponses);

    expect(getUpdates(server)).toMatchObject([[{ label: 'Door' }], [{ label: 'Door 2' }]]);
  });

  it('moves on to the next channel', async () => {
    await openChannel();
    await enterText('Label', 'Door');

    await pressButton('Next');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Output 1');
  });

  it.each([
    ['the sheet closes', () => pressButton('Done')],
    ['the screen closes', ({ navigation }) => runAndFlush(navigation.goBack)],
    ['the app leaves the foreground', ({ adapters }) => adapters.appLifecycle.setForeground(false)],
  ])('saves at once when %s', async (_description, leaveEditor) => {
    const context = await openChannel();
    await enterText('Label', 'Door');

    await leaveEditor(context);

    expect(getUpdates(context.server)).toMatchObject([[{ label: 'Door' }]]);
  });

  it('is disabled while the phone is offline', async () => {
    const { server } = await openChannel();

    await server.setReachable(false);

    expect(screen.getByLabelText('Label')).toBeDisabled();
    expect(screen.getByRole('radio', { name: 'Green' })).toBeDisabled();
  });
});

describe('an edit by another owner', () => {
  const remoteChannel = createChannel({ index: 3, label: 'Gate', onText: 'Raised' });

  it('appears in every field but the one being typed in', async () => {
    const { server } = await openChannel();
    await enterAndPause('Label', 'Doo');

    await server.emit('channel.updated', remoteChannel);

    expect(screen.getByLabelText('ON text')).toHaveDisplayValue('Raised');
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Doo');
  });

  it('appears in a saved field once that loses focus', async () => {
    const { server } = await openChannel();
    await enterAndPause('Label', 'Door');
    await server.emit('channel.updated', remoteChannel);

    fireEvent(screen.getByLabelText('Label'), 'blur');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Gate');
  });

  it('survives the save of a different field', async () => {
    const { server } = await openChannel();
    await enterText('Label', 'Door');
    await server.emit('channel.updated', remoteChannel);

    await advanceTime(SAVE_DEBOUNCE_MS);

    expect(getUpdates(server)).toMatchObject([[{ label: 'Door', onText: 'Raised' }]]);
  });
});

describe('leaving during a save', () => {
  async function leaveDuringSave() {
    const { server, navigation } = await openChannel();
    const deliverResponses = server.delayResponses(UPDATE_ROUTE);
    await enterText('Label', 'Door');
    await pressButton('Done');
    await runAndFlush(navigation.goBack);
    return { navigation, deliverResponses };
  }

  it('closes the screen once the save succeeds', async () => {
    const { navigation, deliverResponses } = await leaveDuringSave();

    await runAndFlush(deliverResponses);

    expect(navigation.getCurrentRoute().name).toBe('Devices');
  });

  it('keeps the edit if the save times out', async () => {
    await leaveDuringSave();
    await advanceTime(REQUEST_TIMEOUT_MS);

    await pressButton('Keep editing');

    expect(screen.getByRole('button', { name: /Door/ })).toHaveTextContent(/Not saved/);
  });
});

describe('a failed save', () => {
  async function failSave() {
    const context = await openChannel();
    rejectUpdates(context.server);
    await enterAndPause('Label', 'Door');
    return context;
  }

  it('is shown', async () => {
    await failSave();

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  it('is repeated on Retry', async () => {
    const { server } = await failSave();
    acceptUpdates(server);

    await pressButton('Retry');

    expect(getUpdates(server)[1]).toMatchObject([{ label: 'Door' }]);
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('makes the screen ask before it closes', async () => {
    const { navigation } = await failSave();
    await pressButton('Done');

    await runAndFlush(navigation.goBack);

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
