import { createTestDatabase } from '@/testing/database';

import { BASELINE_ID, claimAnnouncements } from './announcements';

it('returns only the ids that are new', async () => {
  const database = await createTestDatabase();
  await claimAnnouncements(database, ['first']);

  expect(await claimAnnouncements(database, ['first', 'second'])).toEqual(['second']);
});

it('evicts the oldest ids beyond 5000, except the baseline', async () => {
  const database = await createTestDatabase();
  const ids = Array.from({ length: 5001 }, (_, index) => `id-${index}`);
  await claimAnnouncements(database, [BASELINE_ID, ...ids]);

  expect(await claimAnnouncements(database, [BASELINE_ID, 'id-0', 'id-1'])).toEqual(['id-0']);
});
