import debounce from 'lodash.debounce';

import type { ChannelUpdate } from '@/api';

import {
  applyDraft,
  getChannelKey,
  getValidFields,
  hasValidFields,
  subtractDraft,
  type ChannelDraft,
} from './channel-draft';

export const SAVE_DEBOUNCE_MS = 800;

interface AutosaveState {
  /** By channel key. An empty draft marks a channel whose edits have all been saved. */
  drafts: Record<string, ChannelDraft>;
  hasFailed: boolean;
}

interface ChannelStorage {
  getChannels: () => ChannelUpdate[];
  /** Resolves to whether the server stored the channels. */
  saveChannels: (channels: ChannelUpdate[]) => Promise<boolean>;
}

/** Collects edits and saves them after a pause. It is an external store for `useSyncExternalStore`. */
export class ChannelAutosave {
  private state: AutosaveState = { drafts: {}, hasFailed: false };
  private readonly listeners = new Set<() => void>();
  private readonly scheduleSave = debounce(() => this.saveNow(), SAVE_DEBOUNCE_MS);
  private lastSave = Promise.resolve();

  constructor(private readonly storage: ChannelStorage) {}

  readonly getState = (): AutosaveState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly editChannel = (channel: ChannelUpdate, fields: ChannelDraft): void => {
    const { drafts } = this.state;
    const key = getChannelKey(channel);
    this.setState({
      drafts: { ...drafts, [key]: { ...drafts[key], ...fields } },
      hasFailed: false,
    });
    this.scheduleSave();
  };

  /** Starts a scheduled save without waiting for the pause. */
  readonly flushEdits = (): void => {
    this.scheduleSave.flush();
  };

  /** Requests run one at a time, so that an earlier edit cannot overwrite a later one. */
  readonly saveNow = (): void => {
    this.lastSave = this.lastSave.then(() => this.saveDrafts());
  };

  private async saveDrafts(): Promise<void> {
    const sentDrafts = this.state.drafts;
    const updates = this.storage
      .getChannels()
      .filter((channel) => hasValidFields(sentDrafts[getChannelKey(channel)]))
      .map((channel) => applyDraft(channel, sentDrafts[getChannelKey(channel)]));
    if (updates.length === 0) {
      return;
    }
    this.setState({ hasFailed: false });
    if (await this.storage.saveChannels(updates)) {
      this.dropSavedFields(sentDrafts);
    } else {
      this.setState({ hasFailed: true });
    }
  }

  /** A field that was edited again during the request stays in its draft. */
  private dropSavedFields(sentDrafts: AutosaveState['drafts']): void {
    const entries = Object.entries(this.state.drafts).map(([key, draft]) => [
      key,
      subtractDraft(draft, getValidFields(sentDrafts[key])),
    ]);
    this.setState({ drafts: Object.fromEntries(entries) });
  }

  private setState(changes: Partial<AutosaveState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}
