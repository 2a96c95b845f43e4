import type { Channel } from '@/api';

export const CHANNEL_COUNT = 16;

export const CHANNEL_INDEXES = Array.from({ length: CHANNEL_COUNT }, (_, offset) => offset + 1);

/** Channel n is bit n - 1. */
export function getChannelBit(index: number): number {
  return 1 << (index - 1);
}

export function isChannelOn(mask: number, index: number): boolean {
  return (mask & getChannelBit(index)) !== 0;
}

export function getStateText(channel: Pick<Channel, 'onText' | 'offText'>, isOn: boolean): string {
  return isOn ? channel.onText : channel.offText;
}

export function countChannelsOn(mask: number): number {
  return CHANNEL_INDEXES.filter((index) => isChannelOn(mask, index)).length;
}

/** Identifies a channel within its device. */
export type ChannelKey = Pick<Channel, 'kind' | 'index'>;

export function findChannel<Item extends ChannelKey>(
  channels: Item[],
  key: ChannelKey,
): Item | undefined {
  return channels.find(({ kind, index }) => kind === key.kind && index === key.index);
}
