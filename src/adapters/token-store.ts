/** Holds one secret. */
export interface TokenStore {
  /** Resolves to null if nothing is stored. Rejects if the storage is unavailable. */
  read: () => Promise<string | null>;
  write: (token: string) => Promise<void>;
  clear: () => Promise<void>;
}
