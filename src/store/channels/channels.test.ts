import { api } from '@/api';
import { createChannel, createChannels, SERIAL } from '@/testing/factories';
import { runAndFlush } from '@/testing/flush';
import { startTestStore } from '@/testing/store';

import { selectChannels } from './selectors';

const listChannels = () => api.endpoints.listChannels.initiate({ serial: SERIAL });

it('keeps an edit that overtakes the response to an earlier request', async () => {
  const { store, server } = await startTestStore();
  const deliverChannels = server.delayResponses('GET /devices/:serial/channels');
  await runAndFlush(() => store.dispatch(listChannels()));
  const editedChannel = createChannel({ label: 'Door' });
  server.channels = createChannels([editedChannel]);

  await server.emit('channel.updated', editedChannel);
  await runAndFlush(deliverChannels);

  expect(selectChannels(store.getState(), SERIAL)).toContainEqual(editedChannel);
});

it('stores a saved channel without waiting for the socket', async () => {
  const { store, server } = await startTestStore();
  await runAndFlush(() => store.dispatch(listChannels()));
  const editedChannel = createChannel({ label: 'Door' });
  server.handle('PUT /devices/:serial/channels', () => createChannels([editedChannel]));

  await store.dispatch(
    api.endpoints.updateChannels.initiate({ serial: SERIAL, channelUpdateList: [editedChannel] }),
  );

  expect(selectChannels(store.getState(), SERIAL)).toContainEqual(editedChannel);
});
