import { z } from 'zod';

import type { Channel, Device, Event, User } from '@/api';
import definitions from '@/api/generated/schemas.json';

import type { EventFilter } from '../events/event-filter';
import type { EventWindow } from '../events/event-window';

/** Builds a validator from the server's own definition of `name`, on first use. */
function createApiSchema<Value>(name: keyof typeof definitions): z.ZodType<Value> {
  const jsonSchema = {
    $ref: `#/$defs/${name}`,
    $defs: definitions,
  } as z.core.JSONSchema.JSONSchema;
  return z.lazy(() => z.fromJSONSchema(jsonSchema) as z.ZodType<Value>);
}

const eventFilterSchema: z.ZodType<EventFilter> = z.discriminatedUnion('source', [
  z.looseObject({ source: z.literal('events'), serial: z.string() }),
  z.looseObject({ source: z.literal('alarms') }),
]);

export const userSchema = createApiSchema<User>('User');
export const deviceListSchema = z.array(createApiSchema<Device>('Device'));
export const channelListSchema = z.array(createApiSchema<Channel>('Channel'));
export const eventWindowSchema: z.ZodType<EventWindow> = z.object({
  filter: eventFilterSchema,
  events: z.array(createApiSchema<Event>('Event')),
  hasMore: z.boolean(),
});
