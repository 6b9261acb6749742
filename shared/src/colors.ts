/** Colours are `#RRGGBB`. */
const MIN_TEXT_CONTRAST = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

export function isHexColor(text: string): boolean {
  return /^#[0-9a-f]{6}$/i.test(text);
}

/** The WCAG relative luminance, from 0 for black to 1 for white. */
function calculateLuminance(color: string): number {
  return LUMINANCE_WEIGHTS.reduce((total, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return total + weight * linear;
  }, 0);
}

/** True when either colour, as text on the other, reaches the WCAG AA contrast ratio. */
export function hasTextContrast(firstColor: string, secondColor: string): boolean {
  const luminances = [firstColor, secondColor].map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances) >= MIN_TEXT_CONTRAST;
}
