import { z } from 'zod';

import { createTestDatabase, openInMemoryDatabase } from '@/testing/database';

import { readSetting, writeSetting } from './local-settings';
import { createMigratedDatabase } from './migrations';

it('keeps settings when the database is opened again', async () => {
  const connection = await openInMemoryDatabase();
  const openDatabase = () => createMigratedDatabase(async () => connection);

  await writeSetting(openDatabase(), 'soundOn', false);

  expect(await readSetting(openDatabase(), 'soundOn', z.boolean())).toBe(false);
});

it('applies only the migrations after user_version', async () => {
  const connection = await openInMemoryDatabase();
  await connection.executeScript(
    'CREATE TABLE local_settings (key, value); PRAGMA user_version = 1',
  );

  const database = createMigratedDatabase(async () => connection);

  expect(await database.selectRows('SELECT * FROM cache_entries', [])).toEqual([]);
});

it('opens the database again after a failure', async () => {
  const openDatabase = jest
    .fn(openInMemoryDatabase)
    .mockRejectedValueOnce(new Error('file is protected'));
  const database = createMigratedDatabase(openDatabase);

  await expect(writeSetting(database, 'soundOn', true)).rejects.toThrow('file is protected');
  await expect(writeSetting(database, 'soundOn', true)).resolves.toBeUndefined();
});

it('treats a setting of the wrong type as absent', async () => {
  const database = await createTestDatabase();

  await writeSetting(database, 'soundOn', 'yes');

  expect(await readSetting(database, 'soundOn', z.boolean())).toBeUndefined();
});
