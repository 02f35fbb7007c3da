// Says of each charm in a JSON array whether the game can roll it, skills in that order.
import { z } from 'zod';
import { canRoll } from '../core/charms/rolls';
import { wilds } from '../core/game/wilds';
import { skillLevelSchema } from '../core/sets/query';
import { printJsonLine, readJsonFile, runCommand } from './lib/cli';

const charmSchema = z.object({
  rarity: z.number(),
  skills: z.array(skillLevelSchema),
  slots: z.array(z.number()),
  weaponSlots: z.array(z.number()).default([]),
});

runCommand(() => {
  const files = process.argv.slice(2);
  if (files.length !== 1) throw new Error('Usage: npm run -s validate -- charms.json');
  for (const [at, entry] of readJsonFile(files[0], z.array(z.unknown())).entries()) {
    const { data: charm, error } = charmSchema.safeParse(entry);
    // A malformed entry still gets its line, so that the lines after it keep their places.
    if (error) console.error(`Entry ${at + 1} is not a charm: ${z.prettifyError(error)}`);
    printJsonLine({ valid: charm !== undefined && canRoll(wilds, charm) });
  }
});
