import apiSchemas from '@/api/generated/schemas.json';

import { createTextSchema } from './text';

export const CHANNEL_TEXT_FIELDS = ['label', 'onText', 'offText'] as const;

export type ChannelTextFieldName = (typeof CHANNEL_TEXT_FIELDS)[number];

export function getChannelTextLimit(field: ChannelTextFieldName): number {
  return apiSchemas.ChannelUpdate.properties[field].maxLength;
}

export function getChannelTextError(field: ChannelTextFieldName, text: string): string | undefined {
  return createTextSchema(getChannelTextLimit(field)).safeParse(text).error?.issues[0]?.message;
}
