import type { EncodedFile } from '@tonnebook/shared/files';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLetterhead } from '../../hooks/useFiles';
import { getErrorMessage } from '../../services/errorMessages';
import type { OutputFile } from '../../services/files';
import type { Letterhead, PdfDocument } from '../../services/pdf/pdfDocument';
import { renderPdf } from '../../services/pdf/renderPdf';
import AppText from '../ui/AppText';
import Notice from '../ui/Notice';
import PillGroup from '../ui/PillGroup';
import Sheet from '../ui/Sheet';
import FileButtons from './FileButtons';

type FileFormat = 'pdf' | 'xlsx' | 'csv';

type Props<Format extends FileFormat> = {
  title: string;
  /** Says what the file holds. */
  description?: string;
  /** The first is preselected. A single format shows no choice. */
  formats: readonly [Format, ...Format[]];
  /** Runs when the user presses Save or Share. A `PdfDocument` gets the company's letterhead. */
  createFile(format: Format): EncodedFile | PdfDocument | Promise<EncodedFile | PdfDocument>;
  onClose(): void;
  /** Further options, above the format choice. */
  children?: ReactNode;
};

/** The sheet of every export: choose a format, then save or share the file. */
export default function FileActionsSheet<Format extends FileFormat>({
  title,
  description,
  formats,
  createFile,
  onClose,
  children,
}: Props<Format>): ReactElement {
  const { t } = useTranslation();
  const letterhead = useLetterhead();
  const [format, setFormat] = useState(formats[0]);
  const [errorMessage, setErrorMessage] = useState<string>();
  const getFormatLabel = (value: FileFormat): string => t(`files.format.${value}`);

  async function createOutputFile(loadedLetterhead: Letterhead): Promise<OutputFile> {
    setErrorMessage(undefined);
    const content = await createFile(format);
    return 'sections' in content ? renderPdf(content, loadedLetterhead) : content;
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {description !== undefined && <AppText color="muted">{description}</AppText>}
      {children}
      {formats.length > 1 && (
        <PillGroup<Format>
          options={formats.map((value) => ({ value, label: getFormatLabel(value) }))}
          value={format}
          onChange={setFormat}
        />
      )}
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <FileButtons
        isPdf={format === 'pdf'}
        createFile={letterhead && (() => createOutputFile(letterhead))}
        onSaved={onClose}
        onShared={onClose}
        onError={(error) => setErrorMessage(getErrorMessage(error))}
      />
    </Sheet>
  );
}
