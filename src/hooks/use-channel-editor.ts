import { useEffect, useState, useSyncExternalStore } from 'react';

import { api, type Channel, type ChannelUpdate } from '@/api';
import { getErrorMessage } from '@/api/errors';
import { useToast } from '@/components/toast';
import { ChannelAutosave } from '@/components/ui/channel-editor/channel-autosave';
import {
  getChannelKey,
  hasInvalidFields,
  hasValidFields,
  type ChannelDraft,
} from '@/components/ui/channel-editor/channel-draft';
import { translate } from '@/lang';
import { appBackgrounded } from '@/store/actions';
import { selectChannels } from '@/store/channels/selectors';

import { useActionEffect } from './use-action-effect';
import { useAppStore } from './use-store';

export type SaveStatus = 'saving' | 'saved' | 'failed';

export interface EditorItem {
  key: string;
  channel: Channel;
  draft: ChannelDraft | undefined;
  status: SaveStatus | undefined;
}

export interface ChannelEditor extends Pick<
  ChannelAutosave,
  'editChannel' | 'flushEdits' | 'saveNow'
> {
  items: EditorItem[];
  /** Whether the last request failed. */
  hasFailed: boolean;
}

function getSaveStatus(draft: ChannelDraft, hasFailed: boolean): SaveStatus {
  if (hasInvalidFields(draft)) {
    return 'failed';
  }
  if (hasValidFields(draft)) {
    return hasFailed ? 'failed' : 'saving';
  }
  return 'saved';
}

function useChannelAutosave(serial: string): ChannelAutosave {
  const store = useAppStore();
  const showToast = useToast();

  // Dispatched on the store, because the last save may outlive the screen.
  async function saveChannels(channelUpdateList: ChannelUpdate[]): Promise<boolean> {
    const { error } = await store.dispatch(
      api.endpoints.updateChannels.initiate({ serial, channelUpdateList }, { track: false }),
    );
    if (error) {
      showToast({
        icon: 'alert-circle-outline',
        title: translate('channels.saveFailed'),
        detail: getErrorMessage(error),
      });
    }
    return !error;
  }

  const [autosave] = useState(
    () =>
      new ChannelAutosave({
        getChannels: () => selectChannels(store.getState(), serial) ?? [],
        saveChannels,
      }),
  );
  return autosave;
}

/** Edits are saved after a pause, when the screen closes and when the app leaves the foreground. */
export function useChannelEditor(serial: string, channels: Channel[]): ChannelEditor {
  const { subscribe, getState, editChannel, flushEdits, saveNow } = useChannelAutosave(serial);
  const { drafts, hasFailed } = useSyncExternalStore(subscribe, getState);

  useEffect(() => flushEdits, [flushEdits]);
  useActionEffect(appBackgrounded.match, flushEdits);

  const items = channels.map((channel) => {
    const key = getChannelKey(channel);
    const draft = drafts[key];
    return { key, channel, draft, status: draft && getSaveStatus(draft, hasFailed) };
  });
  return { items, hasFailed, editChannel, flushEdits, saveNow };
}
