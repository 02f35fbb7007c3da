import type { Game } from '../game/indexGame';
import type { Skill, SkillCategory } from '../game/types';
import { matcherFor, searchKey } from '../textSearch';

export const SKILL_CATEGORIES: readonly SkillCategory[] = ['weapon', 'armor', 'set', 'group'];

export const CATEGORY_TITLES: Record<SkillCategory, string> = {
  weapon: 'Weapon skills',
  armor: 'Armor skills',
  set: 'Set bonuses',
  group: 'Group bonuses',
};

/** Gives a search over the game's skills by name or by a bonus's effect, grouped by category. */
export function skillFinder(game: Game) {
  const keyed = game.skills.map((skill) => ({
    skill,
    key: searchKey(skill.name, skill.nameJa, ...(skill.bonusNames ?? [])),
  }));
  return (typed: string) => {
    const matches = matcherFor(typed);
    const found = keyed.filter(({ key }) => matches(key)).map(({ skill }) => skill);
    return SKILL_CATEGORIES.map((category) => ({
      category,
      skills: found.filter((skill) => skill.category === category),
    })).filter(({ skills }) => skills.length > 0);
  };
}

/** What a bonus gives at a level, or at its first if it has none yet: "Black Eclipse II · 4 pieces". */
export function bonusEffect({ bonusNames, piecesPerLevel }: Skill, level: number): string | undefined {
  if (!bonusNames || !piecesPerLevel) return undefined;
  const at = Math.min(Math.max(level, 1), piecesPerLevel.length) - 1;
  return `${bonusNames[at]} · ${piecesPerLevel[at]} pieces`;
}
