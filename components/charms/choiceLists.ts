import { skillChoices, type CharmDraft } from '@/core/charms/draft';
import { skillSearchKey } from '@/core/charms/filter';
import { skillLabel, skillName } from '@/core/game/skills';
import { wilds } from '@/core/game/wilds';
import { searchKey } from '@/core/textSearch';

export type ListEntry = { id: string; name: string; detail: string; searchKey: string };

export const skillList = (draft: CharmDraft, at: number): ListEntry[] =>
  skillChoices(wilds, draft, at)
    .map(({ skillId, levels }) => ({
      id: skillId,
      name: skillName(wilds, skillId),
      detail: `Lv ${levels.join(', ')}`,
      searchKey: `${skillSearchKey(wilds, skillId)} lv${levels.join('lv')}`,
    }))
    .sort((a, b) => (a.name < b.name ? -1 : 1));

export const forgedCharmList = (): ListEntry[] =>
  wilds.forgedCharms.map(({ id, name, nameJa, skills }) => {
    const detail = skills.map((skill) => skillLabel(wilds, skill)).join(', ');
    return { id, name, detail, searchKey: searchKey(name, nameJa, detail) };
  });
