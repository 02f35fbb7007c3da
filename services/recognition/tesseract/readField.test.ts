import { wilds } from '@/core/game/wilds';
import { CARDS } from '@/core/scan/layout';
import { vocabularyOf } from '@/core/scan/vocabulary';
import { FIELDS, readField } from './readField';

const skillField = FIELDS.find(({ place }) => place === CARDS[0].name);

const readAfter = (rough, readings) =>
  readField(
    skillField,
    { cards: [{ name: rough }] },
    vocabularyOf(wilds, 'ja'),
    async () => readings.shift() ?? '',
  );

test.each([
  ['two readings that agree are enough', ['火 耐性', '火耐性', '龍耐性'], '火 耐性'],
  ['water and ice need every reading to agree', ['水耐性', '水耐性', '水耐性', '氷耐性'], '?'],
  ['readings of two different skills cancel out', ['水耐性', '永耐性'], '?'],
  ['one clear reading stands among vague ones', ['', '逆虹', '逆襲'], '逆襲'],
  ['a vague reading is kept for the roll tables', ['', '母耐性'], '母耐性'],
  ['a character that the model lacks is restored', ['澤 身', '澤身'], '渾身'],
])('%s', async (_, readings, expected) => expect(await readAfter('', readings)).toBe(expected));

test.each([
  ['confirms a careful one', '火耐性', ['火耐性', '龍耐性'], '火耐性'],
  ['overrules none', '龍耐性', ['火耐性', '火耐性'], '火耐性'],
  ['does not confirm water', '水耐性', ['水耐性', '氷耐性'], '?'],
])('a rough reading %s', async (_, rough, readings, expected) =>
  expect(await readAfter(rough, readings)).toBe(expected),
);
