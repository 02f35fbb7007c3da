import * as fc from 'fast-check';
import { wilds } from '@/core/game/wilds';
import { makeCharms, makeSavedSets } from '@/testing/sampleRecords';
import { charmsLayout, savedSetsLayout } from './recordLayouts';
import { byteLength, readValue, valueText } from './storedValue';

const textOf = (layout, value) => valueText(layout, { value, unreadable: [] }, '1.0.0');

test('no id of the game holds a character that separates packed ids', () => {
  const { skills, armor, decorations, weaponOptions } = wilds;
  expect(
    [...skills, ...armor, ...decorations, ...weaponOptions].filter(({ id }) => !/^[^ :]+$/.test(id)),
  ).toEqual([]);
});

test('a set comes back as it was, whatever its name', () => {
  const name = fc.string({ unit: 'binary', minLength: 1 });
  fc.assert(
    fc.property(
      fc.constantFrom(...makeSavedSets(50)),
      fc.oneof(name, fc.constant('"a",\n{')),
      (set, typed) => {
        const value = [{ ...set, name: typed }];
        const text = textOf(savedSetsLayout, value);
        expect(readValue(savedSetsLayout, text)).toEqual({ value, unreadable: [] });
        expect(savedSetsLayout.salvage(text)).toEqual(value);
        expect(byteLength(text)).toBe(Buffer.byteLength(text));
      },
    ),
  );
});

test('a value cut short anywhere is damaged, and every record before the cut is salvaged', () => {
  const charms = makeCharms(5);
  const text = textOf(charmsLayout, charms);
  fc.assert(
    fc.property(fc.nat(text.length - 1), (length) => {
      const cut = text.slice(0, length);
      expect(readValue(charmsLayout, cut)).toBe('damaged');
      expect(charmsLayout.salvage(cut)).toEqual(charms.slice(0, cut.split('}').length - 1));
    }),
  );
});

test('any JSON in place of a field leaves that record read or kept, and the others read', () => {
  const sets = makeSavedSets(2);
  const stored = JSON.parse(textOf(savedSetsLayout, sets));
  const [first, second] = stored.data;
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(first)), fc.jsonValue(), (field, junk) => {
      const text = JSON.stringify({ ...stored, data: [{ ...first, [field]: junk }, second] });
      const { value, unreadable } = readValue(savedSetsLayout, text);
      expect(value.length + unreadable.length).toBe(2);
      expect(value).toContainEqual(sets[1]);
    }),
    { numRuns: 300 },
  );
});

test('records that were read are written back whole, wherever their text had line breaks', () => {
  const sets = makeSavedSets(4);
  const pieces = textOf(savedSetsLayout, sets)
    .replaceAll('\n', '')
    .split(/(?<=[[{]|},?)/);
  const gaps = fc.array(fc.constantFrom('', '\n', '\r\n'), { minLength: pieces.length, size: 'small' });
  const ownText = textOf(savedSetsLayout, sets);
  const anyText = gaps.map((gap) => pieces.map((piece, at) => piece + gap[at]).join(''));
  fc.assert(
    fc.property(fc.oneof(fc.constant(ownText), anyText), (text) => {
      const kept = readValue(savedSetsLayout, text).value.slice(1).reverse();
      expect(readValue(savedSetsLayout, textOf(savedSetsLayout, kept))).toEqual({
        value: sets.slice(1).reverse(),
        unreadable: [],
      });
    }),
  );
});
