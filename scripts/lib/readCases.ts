import { z } from 'zod';
import { MAX_SLOT_LEVEL, MAX_SLOTS } from '@/core/game/slots';
import { wilds } from '@/core/game/wilds';
import { uniqueBy } from '@/core/lists';
import { searchQuerySchema, skillLevelSchema } from '@/core/sets/query';
import { queryProblem } from '@/core/sets/queryProblem';
import type { SearchCases } from './answerCases';
import { readJsonFile } from './cli';

const slots = z.array(z.int().min(1).max(MAX_SLOT_LEVEL)).max(MAX_SLOTS).default([]);
const skills = z
  .array(skillLevelSchema.extend({ level: z.int().min(1) }))
  .max(3)
  .refine(
    (list) => uniqueBy(list, (skill) => skill.skillId).length === list.length,
    'A skill is on a charm twice',
  );

const casesSchema = z.object({
  boxes: z.record(
    z.string(),
    z.array(z.object({ id: z.string(), rarity: z.int(), skills, slots, weaponSlots: slots })),
  ),
  cases: z.array(
    z.object({
      id: z.string(),
      class: z.string().default('other'),
      box: z.string(),
      query: searchQuerySchema,
    }),
  ),
});

/** The cases that can be searched, and a message for each that cannot. */
export function readCases(file: string): SearchCases & { problems: string[] } {
  const { boxes, cases } = readJsonFile(file, casesSchema);
  const problems: string[] = [];
  const sound = cases.filter(({ id, box, query }) => {
    const problem = Object.hasOwn(boxes, box) ? queryProblem(wilds, query) : `There is no box "${box}".`;
    if (problem) problems.push(`Case ${id}: ${problem}`);
    return !problem;
  });
  return { boxes, cases: sound, problems };
}
