/**
 * Sizes in CSS pixels. WebKit neither repeats table headers nor prints page numbers, and Android
 * prints without JavaScript, so pages are composed in advance from estimated text sizes.
 */
export const PAGE_WIDTH = 793;
/** A little less than the 1122.5 of A4, so that a printer's rounding adds no blank page. */
export const PAGE_HEIGHT = 1116;
export const PAGE_PADDING = 52;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_PADDING;
/** Includes the text of the footer. */
export const CONTENT_HEIGHT = PAGE_HEIGHT - 2 * PAGE_PADDING;
export const SECTION_GAP = 24;
export const PREVIEW_WIDTH = PAGE_WIDTH + 70;

export const TEXT_STYLES = {
  large: { fontSize: 18, lineHeight: 24 },
  body: { fontSize: 13, lineHeight: 19 },
  small: { fontSize: 11, lineHeight: 16 },
};

type TextStyle = keyof typeof TEXT_STYLES;

/** Widths in em. Each is at or above the average of its class in a bold system font. */
function estimateCharacterWidth(character: string): number {
  if (/[ .,:;'|!ijlI]/.test(character)) return 0.33;
  if (/[mwMW@%&]/.test(character)) return 1;
  if (/[a-z\d()/+-]/.test(character)) return 0.64;
  return character < '\u0900' ? 0.76 : 1.1;
}

/** Returns the width of the longest line of `text` without wrapping. */
export function estimateTextWidth(text: string, style: TextStyle): number {
  const lineWidths = text
    .split('\n')
    .map((line) =>
      [...line].reduce((width, character) => width + estimateCharacterWidth(character), 0),
    );
  return Math.max(...lineWidths) * TEXT_STYLES[style].fontSize;
}

function countWrappedLines(line: string, maxWidth: number, style: TextStyle): number {
  const spaceWidth = estimateTextWidth(' ', style);
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of line.split(' ')) {
    const wordWidth = estimateTextWidth(word, style);
    if (usedWidth > 0 && usedWidth + wordWidth > maxWidth) {
      lineCount++;
      usedWidth = 0;
    }
    lineCount += Math.floor(wordWidth / maxWidth);
    usedWidth += (wordWidth % maxWidth) + spaceWidth;
  }
  return lineCount;
}

export function estimateTextHeight(text: string, maxWidth: number, style: TextStyle): number {
  if (text === '') return 0;
  const lineCount = text
    .split('\n')
    .reduce((count, line) => count + countWrappedLines(line, maxWidth, style), 0);
  return lineCount * TEXT_STYLES[style].lineHeight;
}
