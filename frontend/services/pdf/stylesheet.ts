import { SafeHtml } from '@tonnebook/shared/html';
import { PAGE_HEIGHT, PAGE_PADDING, PAGE_WIDTH, SECTION_GAP, TEXT_STYLES } from './pageMetrics';
import { FACT_INDENT, ROW_GAP, SIGNATURE_HEIGHT, TITLE_HEIGHT } from './sectionBlocks';
import { CELL_PADDING, TOTAL_ROW_HEIGHT } from './tableBlocks';

export const LOGO_SIZE = { width: 132, height: 60 };
export const TITLE_WIDTH = 240;

function formatFontRule(style: keyof typeof TEXT_STYLES): string {
  const { fontSize, lineHeight } = TEXT_STYLES[style];
  return `font-size: ${fontSize}px; line-height: ${lineHeight}px`;
}

/** Paper is white in both themes. The body sets `--accent` to the company's colour. */
export const STYLESHEET = new SafeHtml(`<style>
  @page { size: A4; margin: 0; }
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-text-size-adjust: none; text-size-adjust: none; }
  body {
    ${formatFontRule('body')};
    font-family: -apple-system, Roboto, 'Segoe UI', 'Noto Sans', sans-serif;
    font-variant-numeric: tabular-nums;
    color: #0F172A;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  p { white-space: pre-line; overflow-wrap: anywhere; unicode-bidi: plaintext; text-align: left; }
  h1 { font-size: 24px; line-height: 30px; letter-spacing: -0.3px; color: var(--accent); }
  h2 { ${formatFontRule('body')}; height: ${TITLE_HEIGHT}px; color: var(--accent); }
  .large { ${formatFontRule('large')}; font-weight: 700; }
  .strong { font-weight: 600; }
  .small { ${formatFontRule('small')}; color: #475569; }
  .numeric, .numeric p { text-align: right; }

  .page {
    position: relative;
    width: ${PAGE_WIDTH}px;
    min-height: ${PAGE_HEIGHT}px;
    padding: ${PAGE_PADDING}px;
    background: #FFFFFF;
  }
  .page + .page { page-break-before: always; }
  @media screen {
    .page { margin: 4px auto ${SECTION_GAP}px; border-radius: 12px; box-shadow: 0 0 0 2px #0F172A1F; }
  }

  header { display: flex; gap: 16px; padding-bottom: 20px; border-bottom: 2px solid var(--accent); }
  header img { max-width: ${LOGO_SIZE.width}px; max-height: ${LOGO_SIZE.height}px; align-self: flex-start; }
  .monogram {
    width: ${LOGO_SIZE.height}px;
    height: ${LOGO_SIZE.height}px;
    border-radius: 12px;
    font-size: 24px;
    font-weight: 700;
    line-height: ${LOGO_SIZE.height}px;
    text-align: center;
    color: #FFFFFF;
    background: var(--accent);
  }
  .flexible { flex: 1; }
  .title { width: ${TITLE_WIDTH}px; }
  .status { font-weight: 700; text-transform: uppercase; color: #B91C1C; }
  footer {
    position: absolute;
    left: ${PAGE_PADDING}px;
    right: ${PAGE_PADDING}px;
    bottom: 24px;
    display: flex;
    gap: ${SECTION_GAP}px;
    padding-top: ${ROW_GAP}px;
    border-top: 1px solid #E2E8F0;
  }

  .section-start { padding-top: ${SECTION_GAP}px; }
  .section-start:first-child { padding-top: 0; }
  .columns { display: flex; gap: ${SECTION_GAP}px; padding-bottom: ${ROW_GAP}px; }
  .fact { padding-left: ${FACT_INDENT - 2}px; border-left: 2px solid var(--accent); }
  .signature { height: ${SIGNATURE_HEIGHT}px; margin-bottom: ${ROW_GAP}px; border-bottom: 1px solid #475569; }

  .row { display: flex; border-bottom: 1px solid #E2E8F0; }
  .row > div { padding: ${CELL_PADDING}px; }
  .row.header { ${formatFontRule('small')}; font-weight: 600; color: #334155; background: #F1F5F9; }
  .totals { width: fit-content; min-width: 320px; margin-left: auto; }
  .totals div {
    display: flex;
    justify-content: space-between;
    gap: ${SECTION_GAP}px;
    padding: 0 ${CELL_PADDING}px;
    line-height: ${TOTAL_ROW_HEIGHT}px;
  }
  .totals div:last-child { font-size: 16px; font-weight: 700; color: #FFFFFF; background: var(--accent); }
</style>`);
