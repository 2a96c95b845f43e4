import { z } from 'zod';

const pushDataSchema = z.object({
  notificationId: z.string(),
  kind: z.enum(['alarm', 'reminder', 'online', 'test']),
  eventId: z.string().nullable().default(null),
  serial: z.string().nullable().default(null),
  severity: z.enum(['info', 'alarm']),
  sound: z.boolean(),
});

export interface PushMessage extends z.infer<typeof pushDataSchema> {
  title: string;
  body: string;
}

interface PushContent {
  title?: string | null;
  body?: string | null;
  /** The `data.body` object that the server gives to the push server. */
  data?: unknown;
}

/** Returns null if `data` is not the payload of one of the server's pushes. */
export function parsePushMessage({ title, body, data }: PushContent): PushMessage | null {
  const result = pushDataSchema.safeParse(data);
  return result.success ? { ...result.data, title: title ?? '', body: body ?? '' } : null;
}
