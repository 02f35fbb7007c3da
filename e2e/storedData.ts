import { FREE_ENTITLEMENT } from '@/core/entitlement/record';
import { EMPTY_QUERY } from '@/core/sets/query';
import { COLLECTIONS, storageKey } from '@/features/storage/collections';
import { readValue, valueText } from '@/services/storage/storedValue';

export { charmRecord, makeCharms, makeSavedSets, wishRecord } from '@/testing/sampleRecords';

const DEFAULTS = { query: EMPTY_QUERY, entitlement: FREE_ENTITLEMENT };

/** Puts texts under the collections' keys before the first load, and not again on a reload. */
export const seedTexts = (page, texts) =>
  page.addInitScript(
    (entries) => {
      if (location.protocol !== 'http:' || localStorage.getItem('seeded')) return;
      for (const [key, text] of [...entries, ['seeded', 'yes']]) localStorage.setItem(key, text);
    },
    Object.entries(texts).map(([name, text]) => [storageKey(name), text]),
  );

export function textFor(name, given) {
  const value = name in DEFAULTS ? { ...DEFAULTS[name], ...given } : given;
  return valueText(COLLECTIONS[name].layout, { value, unreadable: [] }, '1.0.0');
}

/** Call it before `page.goto`. `query` and `entitlement` may be partial. */
export const seedStorage = (page, values) =>
  seedTexts(
    page,
    Object.fromEntries(Object.entries(values).map(([name, value]) => [name, textFor(name, value)])),
  );

export const storedText = (page, name) => page.evaluate((key) => localStorage.getItem(key), storageKey(name));

/** What a collection holds on disk, as the app would read it. */
export async function storedValue(page, name) {
  const text = await storedText(page, name);
  return text === null ? null : readValue(COLLECTIONS[name].layout, text).value;
}
