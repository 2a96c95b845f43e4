import { screen } from '@testing-library/react-native';

import type { Command } from '@/api';
import { playHaptic } from '@/components/haptics';
import { COMMAND_EXPIRY_MS, COMMAND_TIMEOUT_MS } from '@/store/commands/thunks';
import { createCommand, createDeviceState, SERIAL } from '@/testing/factories';
import type { FakeServer } from '@/testing/fake-server';
import { advanceTime, runAndFlush } from '@/testing/flush';
import { pressButton, setSwitch } from '@/testing/interactions';
import { createSiteServer, renderOutputs } from '@/testing/render-dashboard';

jest.useFakeTimers();
jest.mock('@/components/haptics');

const LIGHT_ON = 0b10;

function getLightSwitch() {
  return screen.getByRole('switch', { name: 'Yard light' });
}

/** toBeChecked reads only `value`, which Android's native switch calls `on`. */
function isLightSwitchOn() {
  const { props } = getLightSwitch();
  return props.value ?? props.on;
}

function querySpinner() {
  return screen.queryByLabelText('Waiting for device…');
}

async function switchLightOn(server = createSiteServer()) {
  const context = await renderOutputs(server);
  await setSwitch('Yard light', true);
  return context;
}

function emitCommandUpdate(server: FakeServer, state: Command['state']) {
  return server.emit('command.update', createCommand({ ...server.commands[0], state }));
}

describe('sending', () => {
  it('shows a spinner while the command is pending', async () => {
    const { server } = await switchLightOn();

    expect(server.commands).toMatchObject([{ serial: SERIAL, outputIndex: 2, value: true }]);
    expect(querySpinner()).toBeOnTheScreen();
  });

  it('ignores a second tap', async () => {
    const { server } = await switchLightOn();

    await setSwitch('Yard light', false);

    expect(server.commands).toHaveLength(1);
  });

  it("states expiresAt in server time, whatever the phone's clock does", async () => {
    const serverTimeMs = Date.now();
    const { server } = await renderOutputs();
    await advanceTime(5000);
    jest.setSystemTime(Date.now() + 3_600_000);

    await setSwitch('Yard light', true);

    expect(Date.parse(server.commands[0].expiresAt)).toBe(serverTimeMs + 5000 + COMMAND_EXPIRY_MS);
  });
});

describe('outcome', () => {
  it('leaves the switch on after the acknowledgement', async () => {
    const { server } = await switchLightOn();

    await server.emit('state', createDeviceState({ outputs: LIGHT_ON }));
    await emitCommandUpdate(server, 'acked');

    expect(isLightSwitchOn()).toBe(true);
    expect(querySpinner()).toBeNull();
    expect(playHaptic).toHaveBeenLastCalledWith('success');
  });

  it('settles on the reported state, not on the acknowledged value', async () => {
    const { server } = await switchLightOn();

    await emitCommandUpdate(server, 'acked');

    expect(isLightSwitchOn()).toBe(false);
  });

  it('reverts the switch after the command timeout', async () => {
    await switchLightOn();

    await advanceTime(COMMAND_TIMEOUT_MS - 1);
    expect(isLightSwitchOn()).toBe(true);
    await advanceTime(1);

    expect(isLightSwitchOn()).toBe(false);
    expect(screen.getByRole('alert')).toHaveTextContent(/No response from device.*Yard light/);
  });

  it('follows a report that arrives after the timeout', async () => {
    const { server } = await switchLightOn();
    await advanceTime(12_000);

    await server.emit('state', createDeviceState({ outputs: LIGHT_ON }));

    expect(isLightSwitchOn()).toBe(true);
  });

  it("reports the device's failure", async () => {
    const { server } = await switchLightOn();

    await emitCommandUpdate(server, 'failed');

    expect(isLightSwitchOn()).toBe(false);
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t switch this output/);
  });

  it("reports the server's refusal", async () => {
    const server = createSiteServer();
    server.replyToCommand = () => ({
      error: { status: null, code: 'monitoringOnly', message: 'Monitoring only' },
    });

    await switchLightOn(server);

    expect(isLightSwitchOn()).toBe(false);
    expect(screen.getByRole('alert')).toHaveTextContent(/Monitoring only/);
  });
});

describe('when the connection drops', () => {
  async function loseCommand() {
    const server = createSiteServer();
    server.replyToCommand = () => undefined;
    await switchLightOn(server);
    await server.setReachable(false);
    return server;
  }

  it('does not send an unexpired command again', async () => {
    const server = await loseCommand();

    await server.setReachable(true);
    await server.sendHeartbeat();

    expect(server.commands).toHaveLength(1);
    expect(server.getRequests('POST /devices/:serial/commands')).toEqual([]);
  });

  it('records the attempt with its past expiresAt after the timeout', async () => {
    const server = await loseCommand();
    await advanceTime(15_000);

    await server.setReachable(true);
    await server.sendHeartbeat();

    const { cmdId, expiresAt } = server.commands[0];
    expect(server.getRequests('POST /devices/:serial/commands')).toMatchObject([
      { body: { cmdId, expiresAt } },
    ]);
  });

  it('fetches an acknowledgement that it has missed', async () => {
    const server = await loseCommand();
    server.handle('GET /devices/:serial/commands/:cmdId', ({ params }) =>
      createCommand({ ...params, state: 'acked' }),
    );

    await server.setReachable(true);
    await advanceTime(COMMAND_TIMEOUT_MS);

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('a critical output', () => {
  async function requestPumpStart() {
    const context = await renderOutputs();
    await setSwitch('Pump', true);
    return context;
  }

  it('asks before anything is sent', async () => {
    const { server } = await requestPumpStart();

    expect(screen.getByText('Switch Pump to Running?')).toBeOnTheScreen();
    expect(server.commands).toEqual([]);
  });

  it('is switched after the confirmation', async () => {
    const { server } = await requestPumpStart();

    await pressButton('Switch to Running');

    expect(server.commands).toMatchObject([{ outputIndex: 1, value: true }]);
  });

  it('is not switched after Cancel', async () => {
    const { server } = await requestPumpStart();

    await pressButton('Cancel');

    expect(server.commands).toEqual([]);
  });

  it('is not switched if the connection dropped before the confirmation', async () => {
    const { server } = await requestPumpStart();
    await server.setReachable(false);

    await pressButton('Switch to Running');

    expect(server.commands).toEqual([]);
    expect(screen.getByText(/^Not sent/)).toBeOnTheScreen();
  });

  it('cannot be switched after a reconnect until its flag has been refetched', async () => {
    const { server } = await renderOutputs();
    await server.setReachable(false);
    const deliverChannels = server.delayResponses('GET /devices/:serial/channels');

    await server.setReachable(true);
    expect(getLightSwitch()).toBeDisabled();
    await runAndFlush(deliverChannels);

    expect(getLightSwitch()).toBeEnabled();
  });
});

describe("another member's command", () => {
  const createMemberCommand = () => createCommand({ outputIndex: 2, userName: 'Night shift' });

  it('disables the switch and names the member', async () => {
    const { server } = await renderOutputs();

    await server.emit('command.update', createMemberCommand());

    expect(screen.getByText('Night shift is switching this…')).toBeOnTheScreen();
    expect(getLightSwitch()).toBeDisabled();
  });

  it('is shown if it was sent before the app connected', async () => {
    await renderOutputs(createSiteServer({ pendingCommands: [createMemberCommand()] }));

    expect(querySpinner()).toBeOnTheScreen();
  });

  it('is not revived by a delayed response', async () => {
    const command = createMemberCommand();
    const { server } = await renderOutputs(createSiteServer({ pendingCommands: [command] }));
    await server.emit('command.update', { ...command, state: 'acked' });

    await server.emit('device.updated', { serial: SERIAL });

    expect(querySpinner()).toBeNull();
  });

  it('ends at its timeout without a toast', async () => {
    const { server } = await renderOutputs();
    await server.emit('command.update', createMemberCommand());

    await advanceTime(COMMAND_TIMEOUT_MS);

    expect(getLightSwitch()).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
