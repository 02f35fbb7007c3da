export type Clock = {
  /** The date, in milliseconds since 1970. The player can set it back or forward. */
  now(): number;
  /** Milliseconds that only run forward, for measuring how long work takes. */
  uptime(): number;
  /** Lets the screen draw and take taps before more work is done. */
  pause(): Promise<void>;
};

export const deviceClock: Clock = {
  now: () => Date.now(),
  uptime: () => performance.now(),
  pause: () => new Promise((resolve) => setTimeout(resolve, 0)),
};
