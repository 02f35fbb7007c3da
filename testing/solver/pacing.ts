import { EMPTY_QUERY } from '@/core/sets/query';

/** A clock that moves on by `tickMs` each time that it is read, and counts its pauses. */
export function fakePacing(tickMs = 0, more = {}) {
  let time = 0;
  const clock = { pauses: 0, uptime: () => (time += tickMs), pause: async () => void clock.pauses++ };
  return { clock, ...more };
}

export const queryFor = (levels, more = {}) => ({
  ...EMPTY_QUERY,
  skills: Object.entries(levels).map(([skillId, level]) => ({ skillId, level })),
  ...more,
});
