import { describe, expect, it } from 'vitest';
import { DARK_THEME, LIGHT_THEME } from '../../constants/theme';

/** Composites `#RRGGBB[AA]` colours from the bottom layer up, and returns the relative luminance. */
function calculateLuminance(layers: string[]) {
  const channels = layers.reduce(
    (lowerChannels, color) => {
      const [red, green, blue, alpha = 1] = color
        .match(/\w\w/g)
        .map((byte) => parseInt(byte, 16) / 255);
      return [red, green, blue].map(
        (channel, index) => channel * alpha + lowerChannels[index] * (1 - alpha),
      );
    },
    [0, 0, 0],
  );
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(textColor: string, layers: string[]) {
  const luminances = [calculateLuminance([textColor]), calculateLuminance(layers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([LIGHT_THEME, DARK_THEME])('$scheme theme contrast', (theme) => {
  const textStyles = {
    ...theme.tones,
    body: { text: theme.text, surface: theme.input },
    muted: { text: theme.mutedText, surface: theme.input },
  };

  it.each(Object.entries(textStyles))(
    'keeps %s text at 4.5:1 on the background, a card and its surface',
    (_name, { text, surface }) => {
      const backgrounds = theme.gradient.flatMap((stop) => [
        [stop],
        [stop, theme.card],
        [stop, theme.card, surface],
      ]);

      expect(
        Math.min(...backgrounds.map((layers) => calculateContrast(text, layers))),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(['primary', 'danger'])('keeps the label of a %s button at 4.5:1', (tone) => {
    expect(calculateContrast(theme.onPrimary, [theme.tones[tone].text])).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});
