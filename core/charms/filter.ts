import type { Game } from '../game/indexGame';
import { skillName } from '../game/skills';
import { slotsCover } from '../game/slots';
import type { SlotPattern } from '../game/types';
import { remembering } from '../remembering';
import { matcherFor, searchKey } from '../textSearch';
import { charmName, type CharmSpec } from './traits';

/** No rarities means any. `slots` are the least that a charm must have. */
export type CharmFilter = { text: string; rarities: number[]; slots: SlotPattern | null };

export const NO_FILTER: CharmFilter = { text: '', rarities: [], slots: null };

const LEVEL_WORD = /(?:level|lvl?)\.?\s*(?=\d)/gi;
const WORD_AND_LEVEL = /([^\s\d]*)\s*(\d+)/g;

export const skillSearchKey = (game: Game, skillId: string): string =>
  searchKey(skillName(game, skillId), game.skillById.get(skillId)?.nameJa ?? '');

/** Words match a charm's name or skills. A number is the level of the skill typed before it. */
function textMatcher(game: Game, typed: string): (charm: CharmSpec) => boolean {
  const text = typed.normalize('NFKC').replace(LEVEL_WORD, ' ');
  const skillKey = remembering((skillId) => skillSearchKey(game, skillId));
  const nameKey = remembering(searchKey);
  const hasWords = matcherFor(text.replace(/\d/g, ' '));
  const levels = [...text.matchAll(WORD_AND_LEVEL)].map(([, word, level]) => ({
    isNamed: matcherFor(word),
    level: Number(level),
  }));
  return (charm) =>
    levels.every(({ isNamed, level }) =>
      charm.skills.some((skill) => skill.level === level && isNamed(skillKey(skill.skillId))),
    ) &&
    hasWords(
      charm.skills.reduce(
        (key, { skillId }) => `${key} ${skillKey(skillId)}`,
        nameKey(charmName(game, charm)),
      ),
    );
}

export function filterCharms<Charm extends CharmSpec>(
  game: Game,
  charms: Charm[],
  filter: CharmFilter,
): Charm[] {
  const { text, rarities, slots } = filter;
  let left = charms;
  if (rarities.length > 0) left = left.filter((charm) => rarities.includes(charm.rarity));
  if (slots) {
    left = left.filter(
      (charm) => slotsCover(charm.slots, slots.slots) && slotsCover(charm.weaponSlots, slots.weaponSlots),
    );
  }
  return text.trim() ? left.filter(textMatcher(game, text)) : left;
}
