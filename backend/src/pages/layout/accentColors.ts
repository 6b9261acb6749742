type Rgb = readonly number[];

const MIN_CONTRAST_RATIO = 4.5;
const MIX_STEP_COUNT = 20;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

function parseColor(color: string): Rgb {
  return [...Buffer.from(color.slice(1), 'hex')];
}

function calculateLuminance(color: Rgb): number {
  return LUMINANCE_WEIGHTS.reduce((sum, weight, index) => {
    const channel = (color[index] ?? 0) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function calculateContrastRatio(first: Rgb, second: Rgb): number {
  const luminances = [first, second].map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

/** Darkens or lightens `color` just enough to be readable as text on `background`. */
export function buildReadableColor(color: string, background: string): string {
  const backgroundChannels = parseColor(background);
  const extremeChannel = calculateLuminance(backgroundChannels) > 0.5 ? 0 : 255;
  const candidates = Array.from({ length: MIX_STEP_COUNT + 1 }, (_, step) =>
    parseColor(color).map((channel) =>
      Math.round(channel + ((extremeChannel - channel) * step) / MIX_STEP_COUNT),
    ),
  );
  const readableChannels = candidates.find(
    (candidate) => calculateContrastRatio(candidate, backgroundChannels) >= MIN_CONTRAST_RATIO,
  );
  return `#${Buffer.from(readableChannels ?? []).toString('hex')}`;
}
