import type { ImportRequest } from '@tonnebook/shared/commands/imports';
import type { ImportOptions } from '@tonnebook/shared/imports/options';
import type { ImportPreview } from '@tonnebook/shared/imports/preview';
import { useState } from 'react';
import { getErrorMessage } from '../../services/errorMessages';
import { pickImportFile, type ImportFile } from '../../services/importFiles';
import { useAction } from '../useAction';

export interface LoadedFile<Item> {
  file: ImportFile;
  /** The user's current choices. */
  options: ImportOptions;
  preview: ImportPreview<Item>;
  /** True when `options` has changed since `preview` was loaded. */
  isStale: boolean;
  /** `blocked` is the columns step after a review was requested with a choice still missing. */
  step: 'columns' | 'blocked' | 'review';
}

export interface ImportPreviewState<Item> {
  loadedFile: LoadedFile<Item> | undefined;
  isLoading: boolean;
  errorMessage: string | undefined;
  chooseFile(): Promise<void>;
  chooseSheet(sheetIndex: number): Promise<void>;
  changeOptions(changes: ImportOptions): void;
  openReview(): Promise<void>;
  closeReview(): void;
}

/** Holds the picked file and its preview. The file is uploaded again only after a choice changes. */
export function useImportPreview<Item>(
  fetchPreview: (request: ImportRequest) => Promise<ImportPreview<Item>>,
): ImportPreviewState<Item> {
  const [loadedFile, setLoadedFile] = useState<LoadedFile<Item>>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const { run, isRunning } = useAction(
    async (loadNextState: () => Promise<LoadedFile<Item> | undefined>) => {
      setErrorMessage(undefined);
      setLoadedFile((await loadNextState()) ?? loadedFile);
    },
    (error) => setErrorMessage(getErrorMessage(error)),
  );

  async function loadFile(file: ImportFile, options: ImportOptions): Promise<LoadedFile<Item>> {
    const preview = await fetchPreview({ ...file, options });
    return { file, options, preview, isStale: false, step: 'columns' };
  }

  return {
    loadedFile,
    errorMessage,
    isLoading: isRunning,
    chooseFile: () =>
      run(async () => {
        const file = await pickImportFile();
        return file && loadFile(file, {});
      }),
    chooseSheet: (sheetIndex) =>
      run(async () => loadedFile && loadFile(loadedFile.file, { sheetIndex })),
    changeOptions: (changes) =>
      setLoadedFile(
        (current) =>
          current && { ...current, options: { ...current.options, ...changes }, isStale: true },
      ),
    openReview: () =>
      run(async () => {
        if (!loadedFile) return undefined;
        const { file, options, isStale } = loadedFile;
        const current = isStale ? await loadFile(file, options) : loadedFile;
        return { ...current, step: current.preview.rows.length > 0 ? 'review' : 'blocked' };
      }),
    closeReview: () => setLoadedFile((current) => current && { ...current, step: 'columns' }),
  };
}
