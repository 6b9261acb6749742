import type { PriceWarning } from '../prices/movement';
import type { ImportField, ImportOptions } from './options';

export type ImportIssueCode =
  | PriceWarning
  | 'extra-cells'
  | 'duplicate-of-row'
  | 'conflicts-with-row'
  | 'already-stored'
  | 'replaces-stored'
  | 'no-company-or-contact'
  | 'contact-used-as-company'
  | 'no-country'
  | 'unknown-country'
  | 'country-from-phone'
  | 'invalid-email'
  | 'invalid-phone'
  | 'unknown-grade'
  | 'too-many-grades'
  | 'unknown-status'
  | 'text-too-long'
  | 'no-date'
  | 'invalid-date'
  | 'future-date'
  | 'invalid-number'
  | 'no-price'
  | 'unknown-metal'
  | 'not-cash-price'
  | 'not-usd'
  | 'no-rate'
  | 'unknown-currency'
  | 'same-currency';

export interface ImportIssue {
  code: ImportIssueCode;
  /** The cell, row number or stored value that the issue refers to. */
  value?: string;
}

/** One record of the file. A row with several prices or rates gives one `ImportRow` for each. */
export interface ImportRow<Item> {
  /** As a spreadsheet numbers it: title and blank rows count, and a multi-line row counts once. */
  rowNumber: number;
  /** Only `ready` rows are imported; their issues are warnings. */
  status: 'ready' | 'duplicate' | 'skipped' | 'invalid';
  record: Item | null;
  issues: ImportIssue[];
  /** The start of a row that gave no record. */
  sourceText?: string;
}

export interface ImportColumn {
  header: string;
  example: string;
  field: ImportField | null;
  /** True for a stock column of a price file, which cannot be given a field. */
  isLocked: boolean;
}

/** An option that the file leaves open. It stays in the preview once answered, to be changed. */
export interface ImportQuestion {
  name: Exclude<keyof ImportOptions, 'sheetIndex' | 'fields'>;
  /** The ambiguous cell. */
  example?: string;
}

export interface ParsedRows<Item> {
  /** Required fields that no column has. */
  missingFields: ImportField[];
  questions: ImportQuestion[];
  /** Empty while a field is missing or a required question is unanswered. */
  rows: ImportRow<Item>[];
}

export interface ImportPreview<Item> extends ParsedRows<Item> {
  /** A CSV file has one sheet. */
  sheetNames: string[];
  sheetIndex: number;
  columns: ImportColumn[];
}

export function hasUnansweredQuestion(
  questions: readonly ImportQuestion[],
  options: ImportOptions,
): boolean {
  return questions.some(({ name }) => name !== 'defaultCountry' && options[name] === undefined);
}

export function listReadyRecords<Item>(rows: readonly ImportRow<Item>[]): Item[] {
  return rows.flatMap(({ status, record }) => (status === 'ready' && record ? [record] : []));
}
