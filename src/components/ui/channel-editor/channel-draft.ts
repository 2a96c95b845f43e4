import type { ChannelUpdate } from '@/api';
import { CHANNEL_TEXT_FIELDS, getChannelTextError } from '@/validation/channel';
import { normalizeText } from '@/validation/text';

/** The fields of one channel that the user has edited and that are not saved yet. */
export type ChannelDraft = Partial<Omit<ChannelUpdate, 'kind' | 'index'>>;

export function getChannelKey({ kind, index }: ChannelUpdate): string {
  return `${kind}-${index}`;
}

/** Returns the fields of `draft` whose value differs from that in `other`. */
export function subtractDraft(draft: ChannelDraft, other: ChannelDraft): ChannelDraft {
  const otherValues = new Map(Object.entries(other));
  return Object.fromEntries(
    Object.entries(draft).filter(([field, value]) => otherValues.get(field) !== value),
  );
}

function getInvalidFields(draft: ChannelDraft): ChannelDraft {
  return Object.fromEntries(
    CHANNEL_TEXT_FIELDS.flatMap((field) => {
      const text = draft[field];
      return text !== undefined && getChannelTextError(field, text) ? [[field, text]] : [];
    }),
  );
}

export function getValidFields(draft: ChannelDraft = {}): ChannelDraft {
  return subtractDraft(draft, getInvalidFields(draft));
}

export function hasValidFields(draft: ChannelDraft | undefined): boolean {
  return Object.keys(getValidFields(draft)).length > 0;
}

export function hasInvalidFields(draft: ChannelDraft = {}): boolean {
  return Object.keys(getInvalidFields(draft)).length > 0;
}

/** The channel as it will be stored: invalid and unedited fields keep their stored value. */
export function applyDraft(channel: ChannelUpdate, draft: ChannelDraft | undefined): ChannelUpdate {
  const { kind, index, label, onText, offText, critical, color } = {
    ...channel,
    ...getValidFields(draft),
  };
  return {
    kind,
    index,
    label: normalizeText(label),
    onText: normalizeText(onText),
    offText: normalizeText(offText),
    critical,
    color,
  };
}
