// Runs on Node and on Hermes, so it uses nothing but core/.
import { wilds } from '@/core/game/wilds';
import type { OwnedCharm } from '@/core/sets/armorSet';
import type { SearchQuery } from '@/core/sets/query';
import { extraSkills } from '@/core/sets/setSkills';
import { findSets } from '@/core/solver/findSets';
import { lookUpCharms } from '@/core/solver/lookUpCharms';
import type { Pacing } from '@/core/solver/types';

export type SearchCase = { id: string; class: string; box: string; query: SearchQuery };
export type SearchCases = { boxes: Record<string, OwnedCharm[]>; cases: SearchCase[] };
export type Answer = Awaited<ReturnType<typeof answer>>;

const SETS_WITH_EXTRA_SKILLS = 3;

const uptime = () => (typeof performance === 'undefined' ? Date.now() : performance.now());

async function timed<Outcome>(job: (pacing: Pacing) => Promise<Outcome>) {
  const startedAt = uptime();
  let sliceStart = startedAt;
  let longestSliceMs = 0;
  const pause = async () => {
    longestSliceMs = Math.max(longestSliceMs, uptime() - sliceStart);
    sliceStart = uptime();
  };
  const outcome = await job({ clock: { uptime, pause } });
  await pause();
  return { ...outcome, ms: uptime() - startedAt, longestSliceMs };
}

async function answer({ id, query }: SearchCase, charms: OwnedCharm[]) {
  const { sets, ...search } = await timed((pacing) => findSets(wilds, query, charms, pacing));
  const lookup =
    sets.length === 0 && search.complete
      ? await timed((pacing) => lookUpCharms(wilds, query, pacing))
      : undefined;
  return {
    id,
    ...search,
    complete: search.complete && (lookup?.complete ?? true),
    sets: sets.map((set, at) => {
      const { charm, ...gear } = set;
      const extra = at < SETS_WITH_EXTRA_SKILLS ? extraSkills(wilds, query, set) : undefined;
      return { ...gear, charmId: charm?.id ?? null, extraSkills: extra };
    }),
    lookup,
  };
}

export async function answerCases({ boxes, cases }: SearchCases): Promise<Answer[]> {
  const answers: Answer[] = [];
  for (const searchCase of cases) answers.push(await answer(searchCase, boxes[searchCase.box]));
  return answers;
}
