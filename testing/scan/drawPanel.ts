// Our own drawing of the game's charm panel: as a recognised frame for Jest, and as SVG for real recognition.
import type { CharmSpec } from '@/core/charms/traits';
import { wilds } from '@/core/game/wilds';
import { boxAround, cornersOf } from '@/core/scan/geometry';
import * as layout from '@/core/scan/layout';
import { invert, project, type Perspective } from '@/core/scan/perspective';
import { BADGE, ICON_HEIGHT, ICON_SHADES, ICON_WIDTH, SLOT_ICONS } from '@/core/scan/slotIcons';
import type { Box, Frame, GameLanguage, Point, TextLine, TextRun } from '@/core/scan/types';

export type Drawing = {
  language?: GameLanguage;
  /** Frame pixels to a panel unit, which is one pixel of a 720p screen. */
  scale?: number;
  /** In degrees, clockwise. */
  tilt?: number;
  /** Narrows the panel towards its right, as when seen from the side. 0.15 is a lot. */
  keystone?: number;
  /** Narrows the whole panel by this share. */
  squeeze?: number;
  /** Moves the panel right, in panel units, and widens the frame to hold it. */
  shift?: number;
  /** Washes out the slot bar, so that the slots have to be asked for. */
  glare?: boolean;
  /** A spot of glare on a card, in panel units. */
  spot?: Box;
  /** The colour of a decoration in the first slot. */
  socketed?: number[];
  /** Changes a text as an engine might misread it. An empty text is dropped. */
  misread?: (text: string) => string;
};

type Patch = Box & { colour: number[] };

const VIEW = { left: -30, top: -100, width: 280, height: 350 };
const BACKGROUND = [78, 70, 38];
const grey = (shade: number) => [shade, shade, shade];

function textsOf(charm: CharmSpec, { language = 'en', misread = (text) => text }: Drawing) {
  const say = (en: string, ja: string) => (language === 'ja' ? ja : en);
  const nameOf = (row?: { name: string; nameJa: string }) => (row ? say(row.name, row.nameJa) : '');
  const named =
    wilds.forgedCharmById.get(charm.forgedId ?? '') ??
    wilds.charmRarities.find((row) => row.rarity === charm.rarity);
  const texts: [layout.Place, string][] = [
    [layout.TITLE, say('Equipment Info', '装備詳細')],
    [layout.CHARM_NAME, nameOf(named)],
    [layout.CHARM_LEVEL, 'Lv 1/1'],
    [layout.RARITY, `${say('Rarity', 'RARE')} ${charm.rarity}`],
    [layout.SLOTS_LABEL, say('Slots', 'スロット')],
    [layout.SKILLS_HEADING, say('Equipment Skills', '装備スキル')],
  ];
  charm.skills.forEach(({ skillId, level }, at) => {
    texts.push([layout.CARDS[at].name, nameOf(wilds.skillById.get(skillId))]);
    texts.push([layout.CARDS[at].level, say('Lv ', 'Lv') + level]);
  });
  return texts.map(([place, text]) => ({ place, text: misread(text) })).filter(({ text }) => text);
}

function slotPatches(charm: CharmSpec, { socketed }: Drawing): Patch[] {
  const levels = [...charm.weaponSlots, ...charm.slots];
  return layout.SLOT_CELLS.flatMap((cell, at) => {
    const [left, top] = [cell.x - ICON_WIDTH / 2, cell.y - ICON_HEIGHT / 2];
    const icon = SLOT_ICONS[levels[at] ?? 0].flatMap((row, y) =>
      [...row.matchAll(/(\S)\1*/g)].map(({ 0: run, index }) => ({
        left: left + index,
        top: top + y,
        width: run.length,
        height: 1,
        colour: socketed && at === 0 && run[0] === '.' && y < 10 ? socketed : grey(ICON_SHADES[run[0]]),
      })),
    );
    const badge = { ...BADGE, left: left + BADGE.left, top: top + BADGE.top, colour: grey(190) };
    return levels[at] ? [...icon, badge] : icon;
  });
}

/** From back to front. */
function patchesOf(charm: CharmSpec, drawing: Drawing): Patch[] {
  const bar = (top: number, height: number, colour = grey(ICON_SHADES[' '])) => ({
    left: 0,
    top,
    width: layout.PANEL_WIDTH,
    height,
    colour,
  });
  return [
    bar(-13, 26),
    bar(40, 20),
    ...charm.skills.map((_, at) => bar(layout.CARDS[at].name.y - 10, 37)),
    ...(drawing.glare ? [{ ...bar(38, 24, grey(235)), left: 125, width: 100 }] : slotPatches(charm, drawing)),
    ...(drawing.spot ? [{ ...drawing.spot, colour: grey(235) }] : []),
  ];
}

function viewOf({ scale = 2.5, tilt = 0, keystone = 0, squeeze = 0, shift = 0 }: Drawing) {
  const [cos, sin] = [Math.cos, Math.sin].map((of) => scale * of((tilt * Math.PI) / 180));
  const middle = { x: VIEW.left + VIEW.width / 2, y: VIEW.top + VIEW.height / 2 };
  const [x, y] = [scale * (shift + VIEW.width / 2), (scale * VIEW.height) / 2];
  const lean = keystone / layout.PANEL_WIDTH;
  const rows = [
    [cos * (1 - squeeze) + x * lean, -sin, x],
    [sin * (1 - squeeze) + y * lean, cos, y],
    [lean, 0, 1],
  ];
  const toFrame: Perspective = rows.flatMap(([a, b, c]) => [a, b, c - a * middle.x - b * middle.y]);
  return {
    toFrame,
    width: Math.round(scale * (shift + VIEW.width)),
    height: Math.round(scale * VIEW.height),
  };
}

const widthOf = (text: string) => [...text].reduce((total, one) => total + (one > '~' ? 13 : 6.5), 0);

function namePatches(charm: CharmSpec, { language }: Drawing): Patch[] {
  return textsOf(charm, { language })
    .filter(({ place }) => layout.CARDS.some(({ name }) => name === place))
    .map(({ place, text }) => ({
      left: place.x,
      top: place.y - 4,
      width: widthOf(text),
      height: 8,
      colour: grey(140),
    }));
}

function lineOf(text: string, place: layout.Place, toFrame: Perspective): TextLine {
  const start = place.align === 'left' ? place.x : place.x - widthOf(text);
  const runOf = (part: string, index: number): TextRun => {
    const left = start + widthOf(text.slice(0, index));
    const box = {
      left,
      top: place.y - layout.TEXT_HEIGHT / 2,
      width: widthOf(part),
      height: layout.TEXT_HEIGHT,
    };
    const corners = cornersOf(box).map((corner) => project(toFrame, corner));
    return { text: part, box: boxAround(corners), corners };
  };
  return { ...runOf(text, 0), words: [...text.matchAll(/\S+/g)].map((word) => runOf(word[0], word.index)) };
}

/** The panel as a faultless engine would give it: canned lines, and pixels with a pale bar for each skill's name. */
export function drawPanel(charm: CharmSpec, drawing: Drawing = {}): Frame {
  const { toFrame, ...size } = viewOf(drawing);
  const toPanel = invert(toFrame);
  const patches = [...patchesOf(charm, drawing), ...namePatches(charm, drawing)].reverse();
  const colourAt = (point: Point) => {
    const { x, y } = project(toPanel, point);
    const isHere = ({ left, top, width, height }: Box) =>
      y >= top && y < top + height && x >= left && x < left + width;
    return patches.find(isHere)?.colour ?? BACKGROUND;
  };
  return {
    ...size,
    lines: textsOf(charm, drawing).map(({ text, place }) => lineOf(text, place, toFrame)),
    async readPixels(region, width) {
      const step = region.width / width;
      const height = Math.round(region.height / step);
      const data = new Uint8Array(width * height * 4).fill(255);
      for (let at = 0; at < width * height; at++) {
        const [x, y] = [(at % width) + 0.5, Math.floor(at / width) + 0.5];
        data.set(colourAt({ x: region.left + x * step, y: region.top + y * step }), at * 4);
      }
      return { width, height, data };
    },
  };
}

/** The panel with real text, 700 by 875 px at the default scale. SVG has no keystone. */
export function drawPanelSvg(charm: CharmSpec, drawing: Omit<Drawing, 'keystone'> = {}): string {
  const { toFrame, width, height } = viewOf(drawing);
  const [a, c, e, b, d, f] = toFrame;
  const patches = patchesOf(charm, drawing).map(
    (patch) =>
      `<rect x="${patch.left}" y="${patch.top}" width="${patch.width}" height="${patch.height}" fill="rgb(${patch.colour})"/>`,
  );
  const texts = textsOf(charm, drawing).map(
    ({ text, place }) =>
      `<text x="${place.x}" y="${place.y + 5}" text-anchor="${place.align === 'left' ? 'start' : 'end'}">${text}</text>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" shape-rendering="crispEdges">
    <rect width="100%" height="100%" fill="rgb(${BACKGROUND})"/>
    <g transform="matrix(${[a, b, c, d, e, f]})" fill="white" font-family="Liberation Sans, Arial, sans-serif" font-size="14">
      ${[...patches, ...texts].join('')}
    </g>
  </svg>`;
}

/** The equipment box: the equipped charm's panel, and to its right that of the charm under the cursor. */
export function sideBySide(equipped: CharmSpec, chosen: CharmSpec, drawing: Drawing = {}): Frame {
  const left = drawPanel(equipped, drawing);
  const right = drawPanel(chosen, { ...drawing, shift: 240 });
  return {
    ...right,
    lines: [...left.lines, ...right.lines].sort((a, b) => a.box.top - b.box.top),
    readPixels: (region, width) => (region.left < left.width ? left : right).readPixels(region, width),
  };
}
