import type { CharmTraits } from '../game/types';
import type { RegisteredCharm } from './records';
import { charmSatisfies, isSameCharm } from './traits';

/** A charm to hunt. `skills` holds only what the build needs. */
export type Wish = CharmTraits & {
  id: string;
  /** How many more skills it rolls with, each of which may be anything. */
  freePositions: number;
  /** The build that it would complete. */
  fromSetName: string | null;
  createdAt: number;
  /** Null while it is hunted. */
  obtainedAt: number | null;
};

export const isHunting = (wish: Wish): boolean => wish.obtainedAt === null;

export const isHunted = (wishes: readonly Wish[], wanted: CharmTraits): boolean =>
  wishes.some((wish) => isHunting(wish) && isSameCharm(wish, wanted));

export const wishesMetBy = (wishes: readonly Wish[], charms: readonly CharmTraits[]): Wish[] =>
  wishes.filter((wish) => isHunting(wish) && charms.some((charm) => charmSatisfies(charm, wish)));

const savedAt = (charm: RegisteredCharm) => charm.editedAt ?? charm.createdAt;

/** Wishes still hunted although a match was saved after they were made, each with the time of that save. */
export const missedTicks = (wishes: readonly Wish[], charms: readonly RegisteredCharm[]) =>
  wishes.filter(isHunting).flatMap((wish) => {
    const match = charms.find((charm) => savedAt(charm) > wish.createdAt && charmSatisfies(charm, wish));
    return match ? [{ id: wish.id, obtainedAt: savedAt(match) }] : [];
  });
