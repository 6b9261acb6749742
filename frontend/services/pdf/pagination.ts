import { html, type SafeHtml } from '@tonnebook/shared/html';

/** Content that is never split across pages. */
export interface Block {
  markup: SafeHtml;
  height: number;
  /** Printed above this block when it is the first of a page. */
  repeatedHeader?: Block;
}

/** Keeps `blocks` on one page. */
export function joinBlocks(blocks: readonly Block[]): Block {
  return {
    markup: html`${blocks.map((block) => block.markup)}`,
    height: blocks.reduce((total, block) => total + block.height, 0),
    repeatedHeader: blocks[0]?.repeatedHeader,
  };
}

/** Keeps `heading` on the same page as the first of `blocks`. */
export function prependHeading(heading: Block, blocks: readonly Block[]): Block[] {
  return [joinBlocks([heading, ...blocks.slice(0, 1)]), ...blocks.slice(1)];
}

/** Returns the markup of each page. */
export function paginateBlocks(blocks: readonly Block[], maxHeight: number): SafeHtml[][] {
  let currentPage: SafeHtml[] = [];
  let usedHeight = 0;
  const pages = [currentPage];
  for (const { markup, height, repeatedHeader } of blocks) {
    if (usedHeight > 0 && usedHeight + height > maxHeight) {
      currentPage = repeatedHeader ? [repeatedHeader.markup] : [];
      usedHeight = repeatedHeader?.height ?? 0;
      pages.push(currentPage);
    }
    currentPage.push(markup);
    usedHeight += height;
  }
  return pages;
}
