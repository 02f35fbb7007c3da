import { useState } from 'react';
import {
  draftOf,
  finishedCharm,
  missingField,
  settleDraft,
  type CharmDraft,
  type SkillPick,
} from '@/core/charms/draft';
import { partialCharmProblem } from '@/core/charms/problems';
import { forgedSpec, type CharmSpec } from '@/core/charms/traits';
import { wilds } from '@/core/game/wilds';

/** The editor's fields. Both kinds of charm keep their picks while the other is shown. */
export function useCharmDraft(initial: Partial<CharmSpec> = {}) {
  const [start] = useState(() => ({
    isForged: Boolean(initial.forgedId),
    forgedId: initial.forgedId,
    draft: draftOf(wilds, initial.forgedId ? {} : initial),
  }));
  const [fields, setFields] = useState(start);
  const { isForged, forgedId, draft } = fields;

  const forged = forgedId ? wilds.forgedCharmById.get(forgedId) : undefined;
  const charm = (isForged ? forged && forgedSpec(forged) : finishedCharm(wilds, draft)) ?? null;
  const change = (changed: Partial<typeof start>) => setFields({ ...fields, ...changed });
  const changeDraft = (changed: Partial<CharmDraft>) =>
    change({ draft: settleDraft(wilds, { ...draft, ...changed }) });
  const setPick = (at: number, pick: SkillPick | null) =>
    changeDraft({ picks: draft.picks.map((other, position) => (position === at ? pick : other)) });

  return {
    isForged,
    forged,
    draft,
    /** Null until it is whole and valid. */
    charm,
    missing: isForged ? 'a forged charm' : missingField(wilds, draft),
    /** Why the charm that the editor was given lost some of its fields. */
    initialProblem: partialCharmProblem(wilds, initial),
    isChanged: forgedId !== start.forgedId || JSON.stringify(draft) !== JSON.stringify(start.draft),
    setIsForged: (value: boolean) => change({ isForged: value }),
    setForgedId: (id: string) => change({ forgedId: id }),
    changeDraft,
    setPick,
    chooseSkill(at: number, skillId: string) {
      if (skillId !== draft.picks[at]?.skillId) setPick(at, { skillId, level: null });
    },
  };
}

export type CharmDraftControls = ReturnType<typeof useCharmDraft>;
