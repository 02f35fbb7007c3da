// Room is three counts packed into one integer: slots of level 1 or more, 2 or more, and 3.
// A slot adds to the counts and a decoration takes from them. The decorations fit exactly when
// no count is negative, so one addition and one mask test a whole set.
// The numbers are written out, since Hermes would load a named constant on every use.
// Each count has ten bits, of which the top one (512) is its sign.

/** The room of one slot or decoration, by its level. */
export const ROOM_BY_LEVEL = [0, 1, 1 + (1 << 10), 1 + (1 << 10) + (1 << 20)];

/** A balance starts at EVEN, which keeps each count's top bit set until that count is negative. */
export const EVEN = 512 * ROOM_BY_LEVEL[3];

export const fits = (balance: number): boolean => (balance & EVEN) === EVEN;

export function roomOf(slots: readonly number[]): number {
  let room = 0;
  for (let at = 0; at < slots.length; at++) room += ROOM_BY_LEVEL[slots[at]];
  return room;
}

/** A balance of up to seven slots, as a number below 512. */
export const balanceKey = (balance: number): number =>
  (balance & 7) + ((balance >> 7) & 56) + ((balance >> 14) & 448);

export const slotsLeft = (balance: number): number => balance & 511;

/** The three counts added up, which is the sum of slot levels. */
export const levelsIn = (room: number): number => (room & 1023) + ((room >> 10) & 1023) + (room >> 20);

/** The larger of two rooms, count by count. */
export function widest(a: number, b: number): number {
  const whereAWins = (((a - b + EVEN) & EVEN) >> 9) * 1023;
  return (a & whereAWins) | (b & ~whereAWins);
}

/** The sum of open slot levels, when each decoration takes the smallest slot that it fits. */
export function openLevels(balance: number): number {
  const any = balance & 511;
  const twos = (balance >> 10) & 511;
  const threes = (balance >> 20) & 511;
  const twoOrMore = twos < any ? twos : any;
  return any + twoOrMore + (threes < twoOrMore ? threes : twoOrMore);
}

/** The open slots themselves, from high to low. */
export function openSlots(balance: number): number[] {
  const any = balance & 511;
  const twoOrMore = Math.min(any, (balance >> 10) & 511);
  const threes = Math.min(twoOrMore, (balance >> 20) & 511);
  return Array<number>(any).fill(3, 0, threes).fill(2, threes, twoOrMore).fill(1, twoOrMore);
}
