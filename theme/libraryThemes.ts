import { DefaultTheme, type Theme } from '@react-navigation/native';
// Under the name MD3LightTheme, it would bring all of Paper into the bundle.
import { configureFonts, DefaultTheme as MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { palette, typeface } from './tokens';

const { accent, accentTint, paper, ground, ink, inkMuted, hairline, outline, danger, scrim } = palette;

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  // The weight is in the font file; a second, synthetic one makes Android fall back to its own font.
  fonts: configureFonts({ config: { fontFamily: typeface.regular, fontWeight: 'normal', letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: accent,
    primaryContainer: accentTint,
    secondaryContainer: accentTint,
    onSecondaryContainer: accent,
    background: ground,
    surface: paper,
    surfaceVariant: ground,
    onSurface: ink,
    onSurfaceVariant: inkMuted,
    inverseSurface: palette.slate,
    inverseOnSurface: palette.onSlate,
    inversePrimary: palette.amber,
    outline,
    outlineVariant: hairline,
    error: danger,
    backdrop: scrim,
    elevation: { ...MD3LightTheme.colors.elevation, level1: paper, level2: paper, level3: paper },
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: accent,
    background: ground,
    card: paper,
    text: ink,
    border: hairline,
  },
};
