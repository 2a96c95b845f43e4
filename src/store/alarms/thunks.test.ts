import { startTestStore } from '@/testing/store';

import { acknowledgeAlarms } from './thunks';

it('splits an acknowledgement at the limit of one request', async () => {
  const { store, server } = await startTestStore();
  server.handle('POST /alarms/ack', () => []);

  await store.dispatch(acknowledgeAlarms(Array.from({ length: 501 }, (_, index) => `id-${index}`)));

  expect(server.getRequests('POST /alarms/ack').map(({ body }) => body.eventIds.length)).toEqual([
    500, 1,
  ]);
});
