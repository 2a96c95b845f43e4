import type { Adapters } from '@/adapters';
import type { PushMessage } from '@/adapters/push-message';
import type { Event } from '@/api';
import { BASELINE_ID, claimAnnouncements } from '@/database/announcements';

/** The query whose result `claimMissedAlarms` takes. The limit is the server's largest page. */
export const ACTIVE_ALARMS_QUERY = { activeOnly: true, limit: 200 };

/**
 * Resolves to the unacknowledged alarms that this phone has not announced, and records them as
 * announced. The first call of a session only records: its alarms predate the sign-in.
 */
export async function claimMissedAlarms(
  { database, notificationCenter }: Adapters,
  activeAlarms: Event[],
): Promise<Event[]> {
  // The system has already sounded the pushes that it presents.
  await claimAnnouncements(database, await notificationCenter.listPresentedEventIds());
  const alarms = activeAlarms.filter(({ ackAt }) => ackAt === null);
  const newIds = await claimAnnouncements(database, [BASELINE_ID, ...alarms.map(({ id }) => id)]);
  return newIds.includes(BASELINE_ID) ? [] : alarms.filter(({ id }) => newIds.includes(id));
}

/** Presents a message whose id has been claimed as a system notification. */
export function presentClaimedMessage(
  { createUuid, notificationCenter }: Adapters,
  message: PushMessage,
  isSoundOn: boolean,
): Promise<void> {
  // With an unclaimed id it still sounds if the app returns to the foreground before it appears.
  return notificationCenter.present({
    ...message,
    sound: message.sound && isSoundOn,
    kind: message.kind === 'alarm' ? 'reminder' : message.kind,
    notificationId: createUuid(),
  });
}
