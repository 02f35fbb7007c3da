import { StyleSheet } from 'react-native';
import { palette, space, textStyles, tones } from './tokens';

/** One style for each token. A browser compiles these once, and an inline style on each render. */
function stylesOf<Name extends string, Token, Style extends object>(
  tokens: Record<Name, Token>,
  styleOf: (token: Token) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Token>(tokens).map(([name, token]) => [name, styleOf(token)]);
  return StyleSheet.create(Object.fromEntries(entries));
}

export const inks = stylesOf(palette, (color) => ({ color }));
export const grounds = stylesOf(palette, (backgroundColor) => ({ backgroundColor }));
export const gaps = stylesOf(space, (gap) => ({ gap }));
export const toneStyles = stylesOf(tones, (tone) => ({ ...tone }));
export const typeStyles = stylesOf(textStyles, (style) => ({ ...style }));
