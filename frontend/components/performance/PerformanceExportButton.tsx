import type { EncodedFile } from '@tonnebook/shared/files';
import type { IsoMonth } from '@tonnebook/shared/values';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useExecuteCommand } from '../../hooks/data/useExecuteCommand';
import { useToday } from '../../hooks/useClock';
import { useSheetState } from '../../hooks/useSheetState';
import type { PdfDocument } from '../../services/pdf/pdfDocument';
import { buildPerformancePdf } from '../../services/reports/performancePdf';
import FileActionsSheet from '../files/FileActionsSheet';
import Button from '../ui/Button';

const FORMATS = ['pdf', 'xlsx'] as const;

type Props = { month: IsoMonth };

export default function PerformanceExportButton({ month }: Props): ReactElement {
  const { t } = useTranslation();
  const { tenant } = useSession();
  const sheet = useSheetState();
  const today = useToday();
  const executeCommand = useExecuteCommand();

  async function createFile(format: (typeof FORMATS)[number]): Promise<EncodedFile | PdfDocument> {
    if (format === 'xlsx') return executeCommand('exportPerformance', { month });
    const report = await executeCommand('getPerformanceReport', { month });
    return buildPerformancePdf(report, tenant.baseCurrency, today);
  }

  return (
    <>
      <Button label={t('reports.export')} icon="download-outline" onPress={sheet.open} />
      {sheet.isOpen && (
        <FileActionsSheet
          title={t('reports.performance.export.title')}
          description={t('reports.performance.export.description', { month })}
          formats={FORMATS}
          createFile={createFile}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
