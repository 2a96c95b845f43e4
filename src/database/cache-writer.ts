import { deleteCacheEntriesExcept, writeCacheEntry } from './cache-entries';
import type { Database } from './database';

/** Makes the cache equal to a set of entries, and skips values that it has already written. */
export class CacheWriter {
  private savedEntries = new Map<string, unknown>();
  private lastSave: Promise<unknown> = Promise.resolve();

  constructor(private readonly database: Database) {}

  /** Saves run in call order, so an earlier one cannot restore what a sign-out has erased. */
  saveEntries(entries: Map<string, unknown>): Promise<void> {
    const save = this.lastSave.then(() => this.writeChanges(entries));
    this.lastSave = Promise.allSettled([save]);
    return save;
  }

  private async writeChanges(entries: Map<string, unknown>): Promise<void> {
    const { savedEntries } = this;
    // If a statement fails, the next save writes every entry.
    this.savedEntries = new Map();
    await deleteCacheEntriesExcept(this.database, [...entries.keys()]);
    for (const [key, value] of entries) {
      if (savedEntries.get(key) !== value) {
        await writeCacheEntry(this.database, key, value);
      }
    }
    this.savedEntries = entries;
  }
}
