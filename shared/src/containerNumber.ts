const CONTAINER_NUMBER_PATTERN = /^[A-Z]{4}\d{7}$/;
// A character's index is its ISO 6346 value. The multiples of 11 are unassigned.
const CHARACTER_VALUES = '0123456789A_BCDEFGHIJK_LMNOPQRSTU_VWXYZ';

/** `'csqu 305438-3'` → `CSQU3054383` */
export function normalizeContainerNumber(text: string): string {
  return text.toUpperCase().replace(/[\s./-]/g, '');
}

/** Checks the ISO 6346 format and check digit, ignoring case, spaces and separators. */
export function isValidContainerNumber(text: string): boolean {
  const containerNumber = normalizeContainerNumber(text);
  if (!CONTAINER_NUMBER_PATTERN.test(containerNumber)) return false;
  const weightedSum = [...containerNumber.slice(0, 10)].reduce(
    (sum, character, index) => sum + CHARACTER_VALUES.indexOf(character) * 2 ** index,
    0,
  );
  return (weightedSum % 11) % 10 === Number(containerNumber[10]);
}
