import type { Theme, Tone } from '../../constants/theme';

export type ForegroundColor = 'text' | 'muted' | 'onPrimary' | Tone;

export function getForegroundColor(theme: Theme, color: ForegroundColor): string {
  if (color === 'text' || color === 'onPrimary') return theme[color];
  return color === 'muted' ? theme.mutedText : theme.tones[color].text;
}
