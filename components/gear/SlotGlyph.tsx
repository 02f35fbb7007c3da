import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { tones } from '@/theme/tokens';

const LOOKS = {
  weapon: {
    tone: tones.caution,
    outline: 'M4 1h12a3 3 0 0 1 3 3v12a3 3 0 0 1-3 3H4a3 3 0 0 1-3-3V4a3 3 0 0 1 3-3z',
  },
  armor: { tone: tones.accent, outline: 'M10 1a9 9 0 1 0 0 18 9 9 0 1 0 0-18z' },
};

const DIGITS: Record<number, string> = {
  1: 'M8 7.6 10.6 6v8',
  2: 'M7.4 8.2c0-3 5.2-3 5.2 0 0 2-3 3.3-5.1 5.8h5.3',
  3: 'M7.5 7.6c.8-2.3 4.9-2.1 4.9.3 0 1.3-1.1 1.9-2.6 1.9 1.6 0 2.9.7 2.9 2.1 0 2.6-4.6 2.8-5.4.4',
};

type Props = { kind: keyof typeof LOOKS; level?: number; size?: number };

/** A weapon slot is an amber square and an armor slot a blue circle, with the level inside. */
export const SlotGlyph = memo(function SlotGlyph({ kind, level, size = 20 }: Props) {
  const { tone, outline } = LOOKS[kind];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 20 20" stroke={tone.color}>
      <Path d={outline} fill={tone.backgroundColor} strokeWidth={1.25} />
      {level ? (
        <Path d={DIGITS[level]} fill="none" strokeWidth={1.6} strokeLinecap="round" strokeLinejoin="round" />
      ) : null}
    </Svg>
  );
});
