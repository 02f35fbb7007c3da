import type { TextStyle } from 'react-native';

export const palette = {
  accent: '#0A66C2',
  accentTint: '#E6F2FF',
  onAccent: '#FFFFFF',
  ground: '#F3F4F6',
  paper: '#FFFFFF',
  hairline: '#E5E7EB',
  outline: '#D1D5DB',
  ink: '#1F2937',
  inkMuted: '#5B6472',
  good: '#166534',
  goodTint: '#DCFCE7',
  caution: '#92400E',
  cautionTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  slate: '#1E293B',
  slateDeep: '#0F172A',
  onSlate: '#FFFFFF',
  onSlateMuted: '#CBD5E1',
  amber: '#F59E0B',
  scrim: 'rgba(15, 23, 42, 0.55)',
  clear: 'transparent',
} as const;

/** Text and ground that keep a contrast of 4.5:1 together. */
export const tones = {
  accent: { color: palette.accent, backgroundColor: palette.accentTint },
  neutral: { color: palette.inkMuted, backgroundColor: palette.ground },
  good: { color: palette.good, backgroundColor: palette.goodTint },
  caution: { color: palette.caution, backgroundColor: palette.cautionTint },
  danger: { color: palette.danger, backgroundColor: palette.dangerTint },
} as const;
export type Tone = keyof typeof tones;

export const typeface = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const textStyles = {
  title: { fontFamily: typeface.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: typeface.bold, fontSize: 18, lineHeight: 24 },
  subheading: { fontFamily: typeface.semibold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: typeface.semibold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: typeface.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: typeface.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: typeface.regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { sm: 8, md: 12, lg: 16, round: 999 } as const;
export const shadow = { card: '0 4px 12px rgba(15, 23, 42, 0.06)' } as const;
export const opacity = { pressed: 0.65 } as const;
export const TRANSITION_MS = 180;
export const DOUBLE_TAP_MS = 300;

export const TOUCH_TARGET = 44;
/** In a wide browser window the app keeps a phone's width. */
export const PHONE_WIDTH = 480;
