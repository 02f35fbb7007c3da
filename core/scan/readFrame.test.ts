import { anyCharm } from '@/testing/scan/anyCharm';
import { drawPanel, sideBySide } from '@/testing/scan/drawPanel';
import { ARTILLERY_CHARM, ATTACK_CHARM, BALLISTICS_CHARM } from '@/testing/scanCharms';
import * as fc from 'fast-check';
import { forgedSpec } from '../charms/traits';
import { wilds } from '../game/wilds';
import { readFrame } from './readFrame';

const anyLanguage = fc.constantFrom('en', 'ja');
const between = (min, max) => fc.double({ min, max, noNaN: true });
const valid = (charm) => ({ status: 'valid', charm });
const skills = (levels) => Object.entries(levels).map(([skillId, level]) => ({ skillId, level }));
const charmOf = (rarity, levels, slots = [2]) => ({ rarity, skills: skills(levels), slots, weaponSlots: [] });

const panelsIn = async (frame, language = 'en') => (await readFrame(wilds, frame, language)).panels;
const read = (charm, drawing = {}) => panelsIn(drawPanel(charm, drawing), drawing.language);
const misreading = (changes, language = 'en') => ({ language, misread: (text) => changes[text] ?? text });
const withLines = (frame, change) => ({ ...frame, lines: change(frame.lines) });
const flagged = (reason) => [
  expect.objectContaining({ status: 'flagged', reason: expect.stringMatching(reason) }),
];

/** Right, or not offered: even a row that only asks for its slots has the right skills and offers the right ones. */
function expectNothingWrong(panels, charm) {
  for (const panel of panels) {
    if (panel.status === 'valid') expect(panel.charm).toEqual(charm);
    if (panel.status === 'needsSlots')
      expect(panel).toMatchObject({ rarity: charm.rarity, skills: charm.skills });
  }
}

describe('a clear panel', () => {
  test('is read whole at any scale, tilt and angle, in both languages', () => {
    const drawing = fc.record({
      language: anyLanguage,
      scale: between(1.8, 5),
      tilt: between(-12, 12),
      keystone: between(-0.15, 0.15),
      squeeze: between(0, 0.35),
    });
    return fc.assert(
      fc.asyncProperty(anyCharm, drawing, async (charm, how) =>
        expect(await read(charm, how)).toEqual([valid(charm)]),
      ),
    );
  });

  test.each([0.3, -0.3])(
    'is read when squeezed by %d, with only the headings that are near its name',
    (squeeze) => {
      const lost = misreading({ 'Equipment Info': '', 'Equipment Skills': '' });
      return fc.assert(
        fc.asyncProperty(anyCharm, between(-8, 8), async (charm, tilt) => {
          const frame = { ...drawPanel(charm, { ...lost, squeeze, tilt, shift: 50 }), width: 1100 };
          expect(await panelsIn(frame)).toEqual([valid(charm)]);
        }),
        { numRuns: 30 },
      );
    },
  );

  test.each(['en', 'ja'])('gives every forged charm in %s', async (language) => {
    for (const charm of wilds.forgedCharms.map(forgedSpec)) {
      expect(await read(charm, { language })).toEqual([valid(charm)]);
    }
  });

  test('costs one small crop', async () => {
    const frame = drawPanel(ATTACK_CHARM, { scale: 4, tilt: 5 });
    const readPixels = jest.fn(frame.readPixels);
    await panelsIn({ ...frame, readPixels });
    expect(readPixels).toHaveBeenCalledTimes(1);
    expect(readPixels.mock.calls[0][1]).toBeLessThan(110);
  });

  test('keeps apart from its neighbour', () =>
    fc.assert(
      fc.asyncProperty(anyCharm, anyCharm, anyLanguage, async (left, right, language) =>
        expect(await panelsIn(sideBySide(left, right, { language }), language)).toEqual([
          valid(left),
          valid(right),
        ]),
      ),
      { numRuns: 30 },
    ));

  test("ignores the grid's sort label", async () => {
    const sortLabel = { text: 'Guard', box: { left: 5, top: 710, width: 60, height: 30 } };
    const frame = withLines(drawPanel(ATTACK_CHARM, { shift: 100 }), (lines) => [sortLabel, ...lines]);
    expect(await panelsIn(frame)).toEqual([valid(ATTACK_CHARM)]);
  });
});

describe('engines that', () => {
  const joinRow = ([title, name, level, rarity, ...rest]) => [
    title,
    name,
    { text: `${level.text} ${rarity.text}`, box: level.box, words: [...level.words, ...rarity.words] },
    ...rest,
  ];

  test.each([
    ['give only upright boxes', (lines) => lines.map(({ text, box }) => ({ text, box }))],
    ['give a line for each word', (lines) => lines.flatMap(({ words }) => words)],
    ['join the texts of a row', joinRow],
    ['give lines in another order', (lines) => [...lines].reverse()],
  ])('%s are understood', (_, change) =>
    fc.assert(
      fc.asyncProperty(anyCharm, anyLanguage, between(-4, 4), async (charm, language, tilt) =>
        expect(await panelsIn(withLines(drawPanel(charm, { language, tilt }), change), language)).toEqual([
          valid(charm),
        ]),
      ),
      { numRuns: 30 },
    ),
  );

  test('read icons as letters are understood', async () => {
    const frame = withLines(drawPanel(ARTILLERY_CHARM), (lines) =>
      lines.map((line) => {
        if (/^(Lv|Rarity)/.test(line.text)) return line;
        const icon = { text: 'O', box: { ...line.box, left: line.box.left - 55, width: 35 } };
        return { text: `O ${line.text}`, box: line.box, words: [icon, ...line.words] };
      }),
    );
    expect(await panelsIn(frame)).toEqual([valid(ARTILLERY_CHARM)]);
  });
});

describe('misreads', () => {
  test.each([
    ['1 as I and l', { 'Lv 1': 'LvI', 'Lv 1/1': 'Lv l/l', Agitator: 'Ag1tat0r' }],
    ['a wrong letter', { 'Attack Boost': 'Attack Bocst' }],
    ['a lost rarity label', { 'Rarity 7': '' }],
    ['a garbled name above the label', { 'Secret Charm': 'Sxxxxx Charm' }],
    ['a lost level', { 'Lv 3': '' }],
    ['lost headings', { 'Equipment Info': '', 'Equipment Skills': '', Slots: '' }],
  ])('%s: settled', async (_, changes) => {
    expect(await read(ATTACK_CHARM, misreading(changes))).toEqual([valid(ATTACK_CHARM)]);
  });

  test('Japanese lookalikes, lost voicing marks, widths and stray spaces: settled', async () => {
    const charm = charmOf(6, { 'guard-up': 2, heroics: 3 });
    const changes = { ガード強化: '力 一 ト 強 化', 火事場力: '火 事 場 カ', Lv3: 'Ｌｖ３' };
    expect(await read(charm, misreading(changes, 'ja'))).toEqual([valid(charm)]);
  });

  test('the roll tables choose between two names where only one can roll', async () => {
    // Blight Resistance ends in the same five characters, and is never the last skill after these two.
    const settled = charmOf(7, { guard: 3, earplugs: 1, 'blast-resistance': 1 });
    const open = charmOf(7, { guard: 3, 'blast-resistance': 2, windproof: 1 });
    const drawing = misreading({ 爆破やられ耐性: 'やられ耐性' }, 'ja');
    expect(await read(settled, drawing)).toEqual([valid(settled)]);
    expect(await read(open, drawing)).toEqual(flagged(/Skill 2/));
  });

  test.each([
    ['paralysis-attack', { 麻痺属性強化: '母属性強化' }],
    ['artillery', { 砲術: 'O術' }],
  ])('%s misread as %j is not taken for the name that is nearest', async (skillId, changes) => {
    const charm = charmOf(7, { [skillId]: 3, burst: 1 });
    expect(await read(charm, misreading(changes, 'ja'))).toEqual(flagged(/Skill 1/));
  });

  test.each([
    [
      'a name that two skills share',
      charmOf(7, { 'guard-up': 3, burst: 1 }),
      { 'Guard Up': 'Guard x' },
      /Skill 1/,
    ],
    ['a level that does not roll', ATTACK_CHARM, { 'Lv 1': 'Lv 2' }, /Agitator rolls only at level 1/],
    ['a label that contradicts the name', ATTACK_CHARM, { 'Rarity 7': 'Rarity 8' }, /name or rarity/],
    ['a lost last card', ARTILLERY_CHARM, { Burst: '', 'Lv 1': '' }, /Skill 2/],
  ])('%s: flagged', async (_, charm, changes, reason) => {
    expect(await read(charm, misreading(changes))).toEqual(flagged(reason));
  });

  test('a level alone does not choose between two skills', async () => {
    const charm = charmOf(7, { 'attack-boost': 2, guard: 1, constitution: 4 });
    expect(await read(charm, misreading({ 体術: '術', Lv4: 'Lv3' }, 'ja'))).toEqual(flagged(/Skill 3/));
  });

  test('the end of "Offensive Guard" is not Guard', async () => {
    const frame = withLines(drawPanel(charmOf(7, { 'offensive-guard': 3, burst: 1 })), (lines) =>
      lines.flatMap(({ words }) => words).filter(({ text }) => text !== 'Offensive'),
    );
    expect(await panelsIn(frame)).toEqual(flagged(/Skill 1/));
  });

  test.each([
    ['guard-up', 'en', { 'Guard Up': 'Guard' }],
    ['offensive-guard', 'en', { 'Offensive Guard': 'Guard' }],
    ['fire-attack', 'ja', { 火属性攻撃強化: '攻撃' }],
  ])('%s is not taken for the shorter name inside it', async (skillId, language, changes) => {
    const charm = charmOf(7, { [skillId]: 3, burst: 1 });
    expect(await read(charm, misreading(changes, language))).toEqual(flagged(/Skill 1/));
  });

  test('Guard is flagged when glare could hide an "Up"', async () => {
    const charm = charmOf(7, { guard: 3, burst: 1 });
    expect(await read(charm)).toEqual([valid(charm)]);
    expect(await read(charm, { spot: { left: 70, top: 100, width: 30, height: 20 } })).toEqual(
      flagged(/Skill 1/),
    );
  });

  test('水 is not told from 氷 on a small panel', async () => {
    const charm = charmOf(7, { 'water-attack': 3, burst: 1 });
    expect(await read(charm, { language: 'ja', scale: 1.1 })).toEqual(flagged(/Skill 1/));
  });

  test('a dropped 匠 shifts no name onto its level', async () => {
    const charm = charmOf(6, { handicraft: 1, 'attack-boost': 1, burst: 1 });
    expect(await read(charm, misreading({ 匠: '' }, 'ja'))).toEqual(flagged(/Skill 1/));
  });

  test('a lost card and a misread level do not make a shorter charm when the card is out of view', async () => {
    const charm = charmOf(5, { guard: 1, windproof: 2, botanist: 3 });
    const frame = drawPanel(charm, misreading({ 'Lv 2': 'Lv 3', Botanist: '', 'Lv 3': '' }));
    expect(await panelsIn({ ...frame, height: 690 })).toEqual(flagged(/another skill/));
  });

  test('never make another valid charm', () => {
    const junk = fc.constantFrom(...'xe1lI|0O7.力口一母 ');
    const fault = fc.oneof(
      fc.constant(() => ''),
      fc.nat().map((at) => (text) => text.slice(0, at % text.length) + text.slice((at % text.length) + 1)),
      fc.tuple(fc.nat(), junk, fc.nat(1)).map(([at, one, replaced]) => (text) => {
        const cut = at % text.length;
        return text.slice(0, cut) + one + text.slice(cut + replaced);
      }),
      fc.integer({ min: 1, max: 8 }).map((digit) => (text) => text.replace(/\d$/, digit)),
    );
    const faults = fc.array(fc.option(fault, { freq: 2 }), { minLength: 12, maxLength: 12 });
    return fc.assert(
      fc.asyncProperty(anyCharm, anyLanguage, faults, async (charm, language, byLine) => {
        let line = 0;
        const frame = drawPanel(charm, { language, misread: (text) => byLine[line++]?.(text) ?? text });
        // A third card that leaves no trace, after a level misread as a two-skill charm's, is that charm's very text.
        fc.pre(!(byLine[9] && byLine[10] && byLine[11]));
        expectNothingWrong(await panelsIn(frame, language), charm);
      }),
      { numRuns: 600 },
    );
  });
});

describe('slots', () => {
  const asked = {
    status: 'needsSlots',
    rarity: 7,
    skills: ATTACK_CHARM.skills,
    patterns: [[1], [1, 1], [2]].map((slots) => ({ slots, weaponSlots: [] })),
  };

  test.each([
    ['glare', { glare: true }],
    ['a socketed decoration', { socketed: [230, 60, 200] }],
    ['a small panel', { scale: 0.6 }],
  ])('are asked for with %s', async (_, drawing) => {
    expect(await read(ATTACK_CHARM, drawing)).toEqual([asked]);
  });

  test('are asked for when the icons show a pattern that the roll lacks', async () => {
    expect(await read({ ...ATTACK_CHARM, slots: [3] })).toEqual([asked]);
  });

  test('are never wrong, whatever the colour of a decoration', () => {
    const colour = fc.array(fc.noBias(fc.nat(255)), { minLength: 3, maxLength: 3 });
    return fc.assert(
      fc.asyncProperty(anyCharm, colour, async (charm, socketed) =>
        expectNothingWrong(await read(charm, { socketed }), charm),
      ),
    );
  });
});

describe('other frames', () => {
  test.each([
    ['a weapon', { 'Secret Charm': 'Hope Blade I' }, 'en'],
    ['armor', { 秘歴の護石: 'ホープマスクα' }, 'ja'],
  ])('%s gives nothing', async (_, changes, language) => {
    expect(await read(ATTACK_CHARM, misreading(changes, language))).toEqual([]);
  });

  test('no armor piece passes for a charm', async () => {
    for (const { name } of wilds.armor) {
      expect([name, await read(ATTACK_CHARM, misreading({ 'Secret Charm': name }))]).toEqual([name, []]);
    }
  });

  test('a panel cut off at its right gives nothing', async () => {
    const frame = drawPanel(
      charmOf(7, { 'guard-up': 3, burst: 1 }),
      misreading({ 'Guard Up': 'Guard', 'Lv 3': '', 'Lv 1': '' }),
    );
    expect(await panelsIn({ ...frame, width: 250 })).toEqual([]);
  });

  test('a small panel is too far, and no panel is not', async () => {
    const tooFar = async (frame) => (await readFrame(wilds, frame, 'en')).tooFar;
    expect(await tooFar(drawPanel(BALLISTICS_CHARM, { scale: 1 }))).toBe(true);
    expect(await tooFar(drawPanel(BALLISTICS_CHARM))).toBe(false);
    expect(await tooFar(withLines(drawPanel(BALLISTICS_CHARM), () => []))).toBe(false);
  });

  test('arbitrary lines never crash the reader or make it crop outside the frame', () => {
    const frame = drawPanel(ARTILLERY_CHARM);
    const number = fc.oneof(between(-100, 900), fc.double());
    const stray = fc.record({
      text: fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom(...frame.lines.map(({ text }) => text))),
      box: fc.record({ left: number, top: number, width: number, height: number }),
      corners: fc.option(fc.array(fc.record({ x: number, y: number }), { maxLength: 5 }), { nil: undefined }),
    });
    const readPixels = (region, width) => {
      expect(
        Math.min(
          region.left,
          region.top,
          frame.width - region.left - region.width,
          frame.height - region.top - region.height,
        ),
      ).toBeGreaterThanOrEqual(0);
      expect(Math.min(width, region.width, region.height)).toBeGreaterThan(0);
      return frame.readPixels(region, width);
    };
    return fc.assert(
      fc.asyncProperty(
        fc.subarray(frame.lines),
        fc.array(stray, { maxLength: 30 }),
        anyLanguage,
        async (kept, strays, language) => {
          const panels = await panelsIn({ ...frame, readPixels, lines: [...strays, ...kept] }, language);
          expect(panels.length).toBeLessThanOrEqual(3);
        },
      ),
      { numRuns: 300 },
    );
  });
});
