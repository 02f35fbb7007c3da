// The versioned JSON around each collection. docs/stored-data.md describes it.
import { z } from 'zod';

const FORMAT = 1;

/** `unreadable` holds the JSON of records that this release cannot use, so that they are written back. */
export type Contents<Value> = { value: Value; unreadable: string[] };

export type Layout<Value> = {
  /** Null when the data as a whole is not of this kind. */
  read(data: unknown, text: string): Contents<Value> | null;
  toJson(contents: Contents<Value>): string;
  /** What is still whole in a damaged text. */
  salvage?(text: string): Value;
};

const envelopeSchema = z.object({ format: z.int().positive(), data: z.unknown().optional() });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function readValue<Value>(layout: Layout<Value>, text: string): Contents<Value> | 'damaged' | 'newer' {
  const envelope = envelopeSchema.safeParse(parseJson(text)).data;
  if (!envelope) return 'damaged';
  if (envelope.format > FORMAT) return 'newer';
  return layout.read(envelope.data, text) ?? 'damaged';
}

export const valueText = <Value>(
  layout: Layout<Value>,
  contents: Contents<Value>,
  appVersion: string,
): string =>
  `{"format":${FORMAT},"appVersion":${JSON.stringify(appVersion)},"data":${layout.toJson(contents)}}`;

const BEYOND_ASCII = /[\u0080-\uffff]+/g;

/** The size in UTF-8, which is what Android's limit counts. Nearly all of a value is ASCII. */
export function byteLength(text: string): number {
  const wide = text.match(BEYOND_ASCII)?.join('') ?? '';
  return text.length - wide.length + new TextEncoder().encode(wide).length;
}

export const singleLayout = <Value>(schema: z.ZodType<Value>): Layout<Value> => ({
  read(data) {
    const parsed = schema.safeParse(data);
    return parsed.success ? { value: parsed.data, unreadable: [] } : null;
  },
  toJson: ({ value }) => JSON.stringify(value),
});

/** Each record's own text, if they stand one to a line as we write them. */
function recordLines(text: string, count: number): string[] {
  const lines = text.slice(text.indexOf('\n') + 1, text.lastIndexOf('\n')).split(',\n');
  const isOneObject = (line: string) => line.startsWith('{') && line.endsWith('}') && !line.includes('\n');
  return lines.length === count && lines.every(isOneObject) ? lines : [];
}

/** Records are checked one by one and written one to a line, so damage to one does not cost the others. */
export function listLayout<Item extends { id: string }, Stored>(
  schema: z.ZodType<Stored>,
  unpack: (stored: Stored) => Item,
  pack: (item: Item) => Stored,
): Layout<Item[]> {
  // Records never change in place, so a save packs only those that are new since the text was read.
  const lines = new WeakMap<Item, string>();
  function lineOf(item: Item): string {
    const line = lines.get(item) ?? JSON.stringify(pack(item));
    lines.set(item, line);
    return line;
  }

  function readRecords(records: unknown[], storedLines: string[]): Contents<Item[]> {
    const byId = new Map<string, Item>();
    const unreadable: string[] = [];
    records.forEach((record, at) => {
      const parsed = schema.safeParse(record);
      const item = parsed.success ? unpack(parsed.data) : null;
      if (!item || byId.has(item.id)) return void unreadable.push(JSON.stringify(record));
      // Immer walks through all that is not yet frozen, which takes longer than the reading.
      byId.set(item.id, Object.freeze(item));
      if (storedLines[at]?.includes(item.id)) lines.set(item, storedLines[at]);
    });
    return { value: [...byId.values()], unreadable };
  }

  return {
    read: (data, text) => (Array.isArray(data) ? readRecords(data, recordLines(text, data.length)) : null),
    toJson: ({ value, unreadable }) => `[\n${value.map(lineOf).concat(unreadable).join(',\n')}\n]`,
    salvage: (text) =>
      readRecords(
        text.split('\n').map((line) => parseJson(line.replace(/,$/, ''))),
        [],
      ).value,
  };
}
