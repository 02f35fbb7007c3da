import fs from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { readJsonFile, runCommand } from './lib/cli';

const FILE_BY_TABLE = {
  skills: 'skills',
  armor: 'armor',
  decorations: 'decorations',
  charmRolls: 'charm-rolls',
  charmGroups: 'charm-groups',
  charmRarities: 'charm-rarities',
  forgedCharms: 'forged-charms',
  weaponTypes: 'weapon-types',
  weaponOptions: 'custom-weapon-options',
};

runCommand(() => {
  const [folder, version] = process.argv.slice(2);
  if (!version) throw new Error('Usage: npm run import-game-data -- FOLDER GAME_VERSION');

  // One row to a line, so that a game update reads as a small diff.
  const tables = Object.entries(FILE_BY_TABLE).map(([table, name]) => {
    const rows = readJsonFile(path.join(folder, `${name}.json`), z.array(z.unknown()));
    return `"${table}": [\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]`;
  });
  const fields = [`"version": ${JSON.stringify(version)}`, ...tables];
  fs.writeFileSync('assets/game-data.json', `{\n${fields.join(',\n')}\n}\n`);
});
