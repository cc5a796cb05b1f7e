import type { Palette, Tone } from '../../lib/tokens';

type TextRole = 'text' | 'textMuted' | 'textSubtle' | 'onSolid' | 'onSolidMuted';

export type ForegroundColor = TextRole | Tone;

export function getForegroundColor(palette: Palette, color: ForegroundColor): string {
  return color in palette.tones ? palette.tones[color as Tone].strong : palette[color as TextRole];
}
