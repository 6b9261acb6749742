import { IMPORT_BATCH_SIZES } from '@tonnebook/shared/imports/options';
import type { ReactElement, ReactNode } from 'react';
import { useBatchImport } from '../../hooks/imports/useBatchImport';
import { useImportPreview } from '../../hooks/imports/useImportPreview';
import ColumnsStep from './ColumnsStep';
import FileStep from './FileStep';
import type { Importer } from './importer';
import ProgressStep from './ProgressStep';
import ReviewStep from './ReviewStep';

type Props<Item> = {
  importer: Importer<Item>;
  /** Further inputs for the columns step. */
  children?: ReactNode;
};

/** The four steps of every import: pick a file, map its columns, review its rows, import them. */
export default function ImportFlow<Item>({ importer, children }: Props<Item>): ReactElement {
  const { kind, resultPath } = importer;
  const state = useImportPreview(importer.fetchPreview);
  const { progress, startImport, resumeImport } = useBatchImport(
    IMPORT_BATCH_SIZES[kind],
    importer.sendBatch,
  );
  const { loadedFile } = state;
  if (!loadedFile) return <FileStep kind={kind} state={state} />;

  const { rows } = loadedFile.preview;
  if (progress) {
    return (
      <ProgressStep
        kind={kind}
        progress={progress}
        rowCount={rows.length}
        resultPath={resultPath}
        onResume={resumeImport}
      />
    );
  }
  if (loadedFile.step === 'review') {
    return (
      <ReviewStep
        importer={importer}
        rows={rows}
        onBack={state.closeReview}
        onImport={startImport}
      />
    );
  }
  return (
    <ColumnsStep kind={kind} state={state} loadedFile={loadedFile}>
      {children}
    </ColumnsStep>
  );
}
