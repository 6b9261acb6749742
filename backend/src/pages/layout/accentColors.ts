import { hasTextContrast } from '@tonnebook/shared/colors';

const STEP_COUNT = 20;
const BRIGHTNESS_GAIN = 3;

/** `amount` runs from 0, which changes nothing, to 1, which gives black or white. */
type AdjustChannel = (channel: number, amount: number) => number;

const darkenChannel: AdjustChannel = (channel, amount) => channel * (1 - amount);

/** Raising the brightness before mixing in white keeps the colour saturated. */
const lightenChannel: AdjustChannel = (channel, amount) =>
  Math.min(255, channel * (1 + BRIGHTNESS_GAIN * amount)) * (1 - amount) + 255 * amount;

/** Darkens or lightens `color` just enough to be readable as text on `background`. */
export function buildReadableColor(color: string, background: string): string {
  const adjustChannel = hasTextContrast('#000000', background) ? darkenChannel : lightenChannel;
  const channels = [...Buffer.from(color.slice(1), 'hex')];
  const candidates = Array.from({ length: STEP_COUNT + 1 }, (_, step) => {
    const adjusted = channels.map((channel) =>
      Math.round(adjustChannel(channel, step / STEP_COUNT)),
    );
    return `#${Buffer.from(adjusted).toString('hex')}`;
  });
  return candidates.find((candidate) => hasTextContrast(candidate, background)) ?? color;
}
