import type { Event } from '@/api';
import { createEvent, USER_ID } from '@/testing/factories';

import { describeEvent } from './describe-event';

it.each<[string, Partial<Event>, string[]]>([
  [
    'an own command that timed out',
    { type: 'command', userId: USER_ID, userName: 'Mina', commandResult: 'timeout' },
    ['Door → Open', 'Mina', 'no response from device'],
  ],
  [
    'a late confirmation for a deleted account',
    { type: 'command', commandResult: 'late' },
    ['Door → Open', 'A former member', 'confirmed late'],
  ],
  [
    'an output that changed at the device',
    { type: 'output', channelKind: 'out' },
    ['Door – Open', 'Output 1', 'no command'],
  ],
  [
    'an unacknowledged alarm',
    { type: 'alarm', severity: 'alarm' },
    ['Door – Open', 'Alarm', 'Not acknowledged'],
  ],
  [
    'a change to a member',
    { type: 'config', text: 'Invited as viewer', memberName: 'Noah', userName: 'Mina' },
    ['Noah', 'Mina', 'Invited as viewer'],
  ],
  [
    'the end of an outage',
    {
      type: 'connection',
      connectionChange: 'online',
      startedAt: '2027-01-07T22:01:00Z',
      at: '2027-01-07T23:42:00Z',
    },
    ['Device back online', 'After 1 h 41'],
  ],
])('describes %s', (_name, fields, expectedTexts) => {
  const { title, details } = describeEvent(createEvent(fields), USER_ID);

  expect([title, ...details]).toEqual(expectedTexts);
});
