export interface AlarmAudio {
  /** Plays the alarm sound in a loop. Does nothing if it is already playing. */
  start(): Promise<void>;
  stop(): void;
}
