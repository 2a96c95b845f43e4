import { screen } from '@testing-library/react-native';

import { SERIAL, USER_ID } from '@/testing/factories';
import { createApiError, FakeServer } from '@/testing/fake-server';
import { enterText, pressButton, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/render-app';

jest.useFakeTimers();

const MEMBERS_PATH = '/devices/:serial/members';
const ROUTE = { name: 'Members', params: { serial: SERIAL } } as const;
const SELF = {
  userId: USER_ID,
  email: 'mina@example.com',
  displayName: 'Mina Park',
  role: 'owner',
  isPending: false,
};
const COLLEAGUE = {
  userId: 'colleague',
  email: 'tom@example.com',
  displayName: 'Tom Berg',
  role: 'viewer',
  isPending: false,
};

function renderMembers(colleague = COLLEAGUE) {
  const server = new FakeServer();
  const members = new Map([SELF, colleague].map((member) => [member.userId, { ...member }]));
  server.handle(`GET ${MEMBERS_PATH}`, () => [...members.values()]);
  server.handle(`POST ${MEMBERS_PATH}`, ({ body }) => {
    members.set('invitee', { ...body, userId: 'invitee', displayName: null, isPending: true });
    return members.get('invitee');
  });
  server.handle(`PATCH ${MEMBERS_PATH}/:userId`, ({ params, body }) =>
    Object.assign(members.get(params.userId), body),
  );
  server.handle(`DELETE ${MEMBERS_PATH}/:userId`, ({ params }) => {
    members.delete(params.userId);
  });
  return renderApp({ server, route: ROUTE });
}

async function inviteOperator(email) {
  await pressButton('Invite member');
  await enterText('Email', email);
  await pressControl('radio', /Operator/);
  await pressButton('Send invitation');
}

it('invites an address in lower case and lists it as pending', async () => {
  await renderMembers();

  await inviteOperator(' Ana@Example.com ');

  expect(screen.getByRole('button', { name: /ana@example.com/ })).toHaveTextContent(
    /Invited.*Operator/,
  );
});

it('sends no invitation to a malformed address', async () => {
  const { server } = await renderMembers();

  await inviteOperator('ana.example.com');

  expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
  expect(server.getRequests(`POST ${MEMBERS_PATH}`)).toEqual([]);
});

it('shows why an invitation was refused and keeps the address', async () => {
  const { server } = await renderMembers();
  server.handle(`POST ${MEMBERS_PATH}`, () =>
    Promise.reject(createApiError(409, 'alreadyMember', 'Already a member')),
  );

  await inviteOperator('tom@example.com');

  expect(screen.getByText('Already a member')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('tom@example.com');
});

it('promotes a member to owner', async () => {
  await renderMembers();
  await pressButton(/Tom Berg/);
  await pressControl('radio', /Owner/);

  await pressButton('Change role');

  expect(screen.getByRole('button', { name: /Tom Berg/ })).toHaveTextContent(/Owner/);
});

it('does not offer the owner role for a pending member', async () => {
  await renderMembers({ ...COLLEAGUE, displayName: null, isPending: true });

  await pressButton(/tom@example.com/);

  expect(screen.getAllByRole('radio')).toHaveLength(2);
  expect(screen.queryByRole('radio', { name: /Owner/ })).toBeNull();
});

it('removes a member after a confirmation', async () => {
  await renderMembers();
  await pressButton(/Tom Berg/);
  await pressButton('Remove member');
  expect(screen.getByText('Remove Tom Berg?')).toBeOnTheScreen();

  await pressButton('Remove member');

  expect(screen.getByText('1 member')).toBeOnTheScreen();
});

it('lets the only owner neither leave nor change role', async () => {
  await renderMembers();

  await pressButton(/Mina Park/);

  expect(screen.getByText('You’re the only owner')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Leave|Change role/ })).toBeNull();
});

it('lets one of two owners leave', async () => {
  await renderMembers({ ...COLLEAGUE, role: 'owner' });
  await pressButton(/Mina Park/);
  await pressButton('Leave device');

  await pressButton('Leave device');

  expect(screen.getByText('No devices yet — add one')).toBeOnTheScreen();
});

it('shows a change made by another owner', async () => {
  const { server } = await renderMembers();
  server.handle(`GET ${MEMBERS_PATH}`, () => [SELF]);

  await server.emit('device.updated', { serial: SERIAL });

  expect(await screen.findByText('1 member')).toBeOnTheScreen();
});

it('loads the list on Retry after a failure', async () => {
  const server = new FakeServer();
  server.handle(`GET ${MEMBERS_PATH}`, () =>
    Promise.reject(createApiError(500, 'internalError', '')),
  );
  await renderApp({ server, route: ROUTE });
  server.handle(`GET ${MEMBERS_PATH}`, () => [SELF]);

  await pressButton('Retry');

  expect(screen.getByText('Mina Park (you)')).toBeOnTheScreen();
});

it('disables invitations while the phone is offline', async () => {
  const { server } = await renderMembers();

  await server.setReachable(false);

  expect(screen.getByRole('button', { name: 'Invite member' })).toBeDisabled();
});
