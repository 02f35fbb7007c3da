import type { CharmSpec } from '../charms/traits';
import type { SkillLevel, SlotPattern } from '../game/types';

export type GameLanguage = 'en' | 'ja';

/** In the frame's pixels. */
export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Box = { left: number; top: number; width: number; height: number };

/** `corners` run clockwise from the top left, where the engine gives them. */
export type TextRun = { text: string; box: Box; corners?: Point[] };
export type TextLine = TextRun & { words?: TextRun[] };

/** Four bytes a pixel: red, green, blue, alpha. */
export type Pixels = { width: number; height: number; data: Uint8Array | Uint8ClampedArray };

/** One picture, as any recognition engine describes it. */
export type Frame = {
  width: number;
  height: number;
  lines: TextLine[];
  /** A region inside the frame, in whole pixels, scaled to `width` pixels across. */
  readPixels(region: Box, width: number): Promise<Pixels>;
};

/** What one charm panel says. Only a `valid` reading may be ticked as it is. */
export type PanelReading =
  | { status: 'valid'; charm: CharmSpec }
  | { status: 'needsSlots'; rarity: number; skills: SkillLevel[]; patterns: SlotPattern[] }
  | { status: 'flagged'; rarity: number | null; skills: SkillLevel[]; reason: string };

export type FrameReading = {
  panels: PanelReading[];
  /** A panel is in view but too small to read well. */
  tooFar: boolean;
};
