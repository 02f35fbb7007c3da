import * as fc from 'fast-check';
import { sortedByTier } from './lists';

test('sorting by tier agrees with a stable sort', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -3, max: 12 })), (tiers) => {
      const items = tiers.map((tier, at) => ({ tier, at }));
      expect(sortedByTier(items, (item) => item.tier)).toEqual(items.toSorted((a, b) => a.tier - b.tier));
    }),
  );
});
