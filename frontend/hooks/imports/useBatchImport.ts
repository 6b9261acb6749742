import { splitIntoBatches } from '@tonnebook/shared/batches';
import type { ImportResult } from '@tonnebook/shared/commands/imports';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { getErrorMessage } from '../../services/errorMessages';
import { useAction } from '../useAction';

export interface ImportProgress {
  totalCount: number;
  sentCount: number;
  importedCount: number;
  /** Set while the import is stopped at a failed batch. */
  errorMessage?: string;
}

interface ImportJob<Item> extends ImportProgress {
  /** A batch keeps its `operationId`, so repeating it after a lost response returns the first result. */
  pendingBatches: { operationId: string; records: Item[] }[];
}

interface BatchImport<Item> {
  progress: ImportProgress | undefined;
  startImport(records: Item[]): Promise<void>;
  resumeImport(): Promise<void>;
}

/** Sends records in consecutive batches, and stops at the first batch that fails. */
export function useBatchImport<Item>(
  batchSize: number,
  sendBatch: (records: Item[], operationId: string) => Promise<ImportResult>,
): BatchImport<Item> {
  const [job, setJob] = useState<ImportJob<Item>>();

  async function runJob(initialJob: ImportJob<Item>): Promise<void> {
    let currentJob: ImportJob<Item> = { ...initialJob, errorMessage: undefined };
    setJob(currentJob);
    for (const { records, operationId } of initialJob.pendingBatches) {
      const { importedCount } = await sendBatch(records, operationId);
      currentJob = {
        totalCount: currentJob.totalCount,
        sentCount: currentJob.sentCount + records.length,
        importedCount: currentJob.importedCount + importedCount,
        pendingBatches: currentJob.pendingBatches.slice(1),
      };
      setJob(currentJob);
    }
  }

  const { run } = useAction(runJob, (error) => {
    const errorMessage = getErrorMessage(error);
    setJob((current) => current && { ...current, errorMessage });
  });

  return {
    progress: job,
    startImport(records) {
      const pendingBatches = splitIntoBatches(records, batchSize).map((batch) => ({
        operationId: randomUUID(),
        records: batch,
      }));
      return run({ totalCount: records.length, sentCount: 0, importedCount: 0, pendingBatches });
    },
    resumeImport: async () => job && run(job),
  };
}
