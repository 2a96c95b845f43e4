import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';

import { api, type Channel, type ChannelUpdate } from '@/api';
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
import { useDiscardGuard, type DiscardGuard } from './use-discard-guard';
import { useFailureToast } from './use-failure-toast';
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
  discardGuard: DiscardGuard;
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
  const showFailure = useFailureToast();

  // Dispatched on the store, because the last save may outlive the screen.
  async function saveChannels(channelUpdateList: ChannelUpdate[]): Promise<boolean> {
    const { error } = await store.dispatch(
      api.endpoints.updateChannels.initiate({ serial, channelUpdateList }, { track: false }),
    );
    if (error) {
      showFailure(translate('channels.saveFailed'), error);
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

/** Holds the screen open during a save too, because a failure after it has closed loses the edits. */
function useUnsavedEditGuard(hasUnsavedEdits: boolean, flushEdits: () => void): DiscardGuard {
  const guard = useDiscardGuard(hasUnsavedEdits);
  const leaveScreen = useEffectEvent(guard.onConfirm);
  useEffect(() => {
    if (guard.isOpen && hasUnsavedEdits) {
      flushEdits();
    } else if (guard.isOpen) {
      leaveScreen();
    }
  }, [guard.isOpen, hasUnsavedEdits, flushEdits]);
  return guard;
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
  const hasUnsavedEdits = items.some(({ status }) => status === 'saving' || status === 'failed');
  const discardGuard = useUnsavedEditGuard(hasUnsavedEdits, flushEdits);

  return { items, hasFailed, discardGuard, editChannel, flushEdits, saveNow };
}
