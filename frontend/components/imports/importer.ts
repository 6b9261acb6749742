import type { ImportRequest, ImportResult } from '@tonnebook/shared/commands/imports';
import type { ImportKind } from '@tonnebook/shared/imports/options';
import type { ImportPreview, ImportRow } from '@tonnebook/shared/imports/preview';

/** Allows for a 5 MB file on a slow mobile connection. */
export const FILE_TRANSFER_OPTIONS = { timeoutMs: 240_000 };

export interface RecordSummary {
  title: string;
  details: string[];
  value?: string;
}

/** What `ImportFlow` needs to know about one kind of file. */
export interface Importer<Item> {
  kind: ImportKind;
  /** The route that shows the imported records. */
  resultPath: string;
  fetchPreview(request: ImportRequest): Promise<ImportPreview<Item>>;
  summarizeRecord(record: Item): RecordSummary;
  /** Runs before the first batch. It throws `CancellationError` to stay on the review. */
  confirmRows?(rows: ImportRow<Item>[]): Promise<void>;
  sendBatch(records: Item[], operationId: string): Promise<ImportResult>;
}
