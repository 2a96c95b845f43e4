import { screen } from '@testing-library/react-native';

import { EMPTY_CROSS_MAP } from '@/components/ui/pairing/pairing-draft';
import { CHANNEL_INDEXES } from '@/constants/channels';
import { createChannels, createDevice, SERIAL } from '@/testing/factories';
import { createApiError, FakeServer } from '@/testing/fake-server';
import { runAndFlush } from '@/testing/flush';
import { pressButton, pressControl } from '@/testing/interactions';
import { createPairing } from '@/testing/pairing-factories';
import { renderApp } from '@/testing/render-app';

jest.useFakeTimers();

const UPDATE_ROUTE = 'PUT /devices/:serial/pairing';
const PARTNER_SERIAL = 'TANK00000001';

function renderPairing({ device = {}, partner = {}, pairing = createPairing() } = {}) {
  const server = new FakeServer({
    devices: [
      createDevice(device),
      createDevice({ serial: PARTNER_SERIAL, name: 'Reservoir', ...partner }),
    ],
    channels: [
      ...createChannels([{ kind: 'in', index: 1, label: 'Low level' }]),
      ...createChannels(
        [{ kind: 'out', index: 2, label: 'Pump', onText: 'Running' }],
        PARTNER_SERIAL,
      ),
    ],
  });
  server.handle('GET /devices/:serial/pairing', () => pairing);
  server.handle(UPDATE_ROUTE, ({ body }) => body);
  return renderApp({ server, route: { name: 'Pairing', params: { serial: SERIAL } } });
}

async function chooseNetworkPartner() {
  await pressControl('radio', /Network pair/);
  await pressButton('Choose a partner');
  await pressControl('radio', /Reservoir/);
}

async function mapLowLevelToPump() {
  await chooseNetworkPartner();
  await pressButton('Low level drives None');
  await pressControl('radio', /Pump/);
}

async function savePairing() {
  await pressButton('Review changes');
  await pressButton('Save pairing');
}

it('saves the partner, both maps and the link-loss choice', async () => {
  const { server } = await renderPairing();
  await mapLowLevelToPump();
  await pressControl('tab', 'From partner');
  await pressButton('One to one');
  await pressControl('radio', /Hold their last state/);

  await savePairing();

  expect(server.getRequests(UPDATE_ROUTE)[0].body).toEqual({
    mode: 'netPair',
    partnerSerial: PARTNER_SERIAL,
    crossMap: EMPTY_CROSS_MAP.with(0, 2),
    partnerCrossMap: CHANNEL_INDEXES,
    linkLossState: 'hold',
  });
  expect(screen.queryByText('Review changes')).toBeNull();
});

it('says which outputs will switch before it saves', async () => {
  const { server } = await renderPairing({ device: { inputs: 0b1 } });
  await mapLowLevelToPump();

  await pressButton('Review changes');

  expect(screen.getByText('Follows Low level')).toBeOnTheScreen();
  expect(screen.getByText('Switches to Running')).toBeOnTheScreen();
  expect(server.getRequests(UPDATE_ROUTE)).toEqual([]);
});

it('predicts no switching from states that are no longer live', async () => {
  const { server } = await renderPairing({ device: { inputs: 0b1 } });
  await mapLowLevelToPump();
  await pressButton('Review changes');

  await server.setReachable(false);

  expect(screen.queryByText('Switches to Running')).toBeNull();
});

it('lets no two inputs drive one output', async () => {
  await renderPairing();
  await mapLowLevelToPump();
  await pressButton('Input 2 drives None');

  await pressControl('radio', /Moves it from input 1/);

  expect(screen.getByLabelText('Input 2 drives Pump')).toBeOnTheScreen();
  expect(screen.getByLabelText('Low level drives None')).toBeOnTheScreen();
});

it('offers neither the device itself nor one that has a partner', async () => {
  await renderPairing({ partner: { partnerSerial: 'GATE00000001' } });
  await pressControl('radio', /Network pair/);

  await pressButton('Choose a partner');

  expect(screen.getByRole('radio')).toHaveTextContent(/Reservoir.*Already has a partner/);
  expect(screen.getByRole('radio')).toBeDisabled();
});

it('explains that a pair needs a second owned device', async () => {
  await renderPairing({ partner: { assignedRole: 'operator' } });

  await pressControl('radio', /Network pair/);

  expect(screen.getByText('Pairing needs a second device that you own')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Review changes' })).toBeDisabled();
});

it('offers no wired pair for a device without a wired link', async () => {
  await renderPairing({ device: { supportsWiredPair: false } });

  expect(screen.getAllByRole('radio')).toHaveLength(3);
  expect(screen.queryByText('Wired pair')).toBeNull();
});

it('sends neither partner nor maps when it unpairs', async () => {
  const pairing = createPairing({
    mode: 'netPair',
    partnerSerial: PARTNER_SERIAL,
    crossMap: CHANNEL_INDEXES,
  });
  const { server } = await renderPairing({ pairing, partner: { partnerSerial: SERIAL } });
  await pressControl('radio', /Multi-user/);

  await savePairing();

  expect(server.getRequests(UPDATE_ROUTE)[0].body).toEqual(createPairing());
});

it('keeps the edits when the server refuses them', async () => {
  const { server } = await renderPairing();
  server.handle(UPDATE_ROUTE, () =>
    Promise.reject(createApiError(409, 'partnerTaken', 'Reservoir already has a partner')),
  );
  await mapLowLevelToPump();
  await savePairing();

  await pressButton('Cancel');

  expect(screen.getByText('Reservoir already has a partner')).toBeOnTheScreen();
  expect(screen.getByLabelText('Low level drives Pump')).toBeOnTheScreen();
});

it('asks before it drops an unsaved mode', async () => {
  const { navigation } = await renderPairing();
  await pressControl('radio', /Expansion/);

  await runAndFlush(navigation.goBack);

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('disables the modes while the phone is offline', async () => {
  const { server } = await renderPairing();

  await server.setReachable(false);

  expect(screen.getByRole('radio', { name: /Expansion/ })).toBeDisabled();
});
