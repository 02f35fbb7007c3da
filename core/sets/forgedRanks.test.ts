import { wilds } from '../game/wilds';
import { lowestForgedRanks } from './forgedRanks';

const namesFor = (ids) => lowestForgedRanks(wilds, ids).map(({ name }) => name);

test('names only the lowest rank of each charm that works', () => {
  const ids = ['exploiter-charm-iii', 'breaker-charm-iii', 'breaker-charm-ii', 'rice-ball-charm', 'gone'];
  expect(namesFor(ids)).toEqual(['Breaker Charm II', 'Exploiter Charm III', 'Rice Ball Charm']);
});

test('when every charm works, no higher rank is named', () => {
  const names = namesFor(wilds.forgedCharms.map(({ id }) => id));
  const firstRanks = wilds.forgedCharms
    .map(({ name }) => name)
    .filter((name) => !/ (II|III|IV|V)$/.test(name));
  expect(names).toEqual(firstRanks.sort());
});
