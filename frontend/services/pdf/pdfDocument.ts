/** The content of a PDF. Every string is plain, translated and formatted text; none is markup. */
import type { Tenant } from '@tonnebook/shared/records/team';

export interface PdfParty {
  /** Such as "Buyer". */
  label: string;
  name: string;
  /** Empty strings are skipped. */
  details: string[];
}

export interface PdfFact {
  label: string;
  value: string;
}

export interface PdfColumn {
  label: string;
  /** Right-aligns the column. Widths follow the content. */
  isNumeric?: boolean;
}

/** `note` is printed below `text` in small type, and can hold line breaks. */
export type PdfCell = string | { text: string; note?: string; isStrong?: boolean };

export interface PdfTable {
  type: 'table';
  title?: string;
  columns: PdfColumn[];
  rows: PdfCell[][];
  /** Printed once, on the same page as the last row. The last entry is emphasized. */
  totals?: PdfFact[];
}

/** Facts with an empty value, empty text, and bank details that are not set print nothing. */
export type PdfSection =
  | PdfTable
  | { type: 'parties'; parties: PdfParty[] }
  | { type: 'facts'; title?: string; facts: PdfFact[] }
  | { type: 'text'; title?: string; text: string }
  | { type: 'bankDetails' }
  | { type: 'signatures'; signatories: Pick<PdfParty, 'label' | 'name'>[] };

export interface PdfDocument {
  /** Such as "Quotation". With `reference`, it also names the file. */
  title: string;
  /** A document number, a period or a party. */
  reference: string;
  /** A warning below the reference, such as "Void". */
  statusLabel?: string;
  /** `false` entries are skipped. */
  sections: (PdfSection | false)[];
}

export interface Letterhead {
  tenant: Pick<Tenant, 'name' | 'branding' | 'bankDetails'>;
  /** A monogram is printed without it. */
  logoDataUri: string | null;
}
