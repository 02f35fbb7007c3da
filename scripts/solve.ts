import { parseArgs } from 'node:util';
import { answerCases, type Answer } from './lib/answerCases';
import { printJsonLine, runCommand } from './lib/cli';
import { callOnHermes } from './lib/hermes';
import { readCases } from './lib/readCases';

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { engine: { type: 'string', default: 'node' } },
  });
  if (positionals.length !== 1 || !['node', 'hermes'].includes(values.engine)) {
    throw new Error('Usage: npm run -s solve -- CASES.json [--engine node|hermes]');
  }
  const { problems, ...cases } = readCases(positionals[0]);
  const answers =
    values.engine === 'hermes'
      ? callOnHermes<Answer[]>(require.resolve('./lib/answerCases'), 'answerCases', cases)
      : await answerCases(cases);
  answers.forEach(printJsonLine);
  if (problems.length > 0) throw new Error(problems.join('\n'));
});
