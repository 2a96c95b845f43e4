/** A periodic task that the system runs in the background, every 15 minutes at best. */
export interface BackgroundTask {
  /** Must be called at module scope, because a background launch mounts no component. */
  define(run: () => Promise<void>): void;
  schedule(): Promise<void>;
  cancel(): Promise<void>;
}
