import { commissionRangeSchema, MAX_RANGE_MONTHS } from '@tonnebook/shared/commission/schemas';
import { addMonths } from '@tonnebook/shared/dates';
import type { EncodedFile } from '@tonnebook/shared/files';
import type { IsoMonth } from '@tonnebook/shared/values';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useExecuteCommand } from '../../hooks/data/useExecuteCommand';
import { useToday } from '../../hooks/useClock';
import { useReportMonth } from '../../hooks/useReportMonth';
import { useSheetState } from '../../hooks/useSheetState';
import type { PdfDocument } from '../../services/pdf/pdfDocument';
import { buildCommissionPdf } from '../../services/reports/commissionPdf';
import FileActionsSheet from '../files/FileActionsSheet';
import FieldRow from '../form/FieldRow';
import SelectInput from '../form/SelectInput';
import { listMonthOptions } from '../reports/monthOptions';
import Button from '../ui/Button';

const FORMATS = ['xlsx', 'csv', 'pdf'] as const;

type Props = {
  /** Limits the export to one trader. */
  traderId?: string;
  /** Takes the whole width of the footer. */
  isFlexible: boolean;
};

export default function CommissionExportButton({ traderId, isFlexible }: Props): ReactElement {
  const { t } = useTranslation();
  const { baseCurrency } = useSession().tenant;
  const executeCommand = useExecuteCommand();
  const today = useToday();
  const { month, currentMonth } = useReportMonth();
  const sheet = useSheetState();
  const [months, setMonths] = useState({ firstMonth: month, lastMonth: month });

  function handleOpen(): void {
    setMonths({ firstMonth: month, lastMonth: month });
    sheet.open();
  }

  function handleFirstMonthChange(firstMonth: IsoMonth): void {
    const isValidRange = commissionRangeSchema.safeParse({ ...months, firstMonth }).success;
    setMonths({ firstMonth, lastMonth: isValidRange ? months.lastMonth : firstMonth });
  }

  async function createFile(format: (typeof FORMATS)[number]): Promise<EncodedFile | PdfDocument> {
    const range = { ...months, traderId };
    if (format !== 'pdf') return executeCommand('exportCommission', { range, format });
    return buildCommissionPdf(
      await executeCommand('listCommissionReports', range),
      baseCurrency,
      today,
    );
  }

  return (
    <>
      <Button
        label={t('reports.export')}
        icon={isFlexible ? 'download-outline' : undefined}
        variant={isFlexible ? 'primary' : 'secondary'}
        isFlexible={isFlexible}
        onPress={handleOpen}
      />
      {sheet.isOpen && (
        <FileActionsSheet
          title={t('reports.commission.export.title')}
          description={t(
            `reports.commission.export.${traderId ? 'traderDescription' : 'description'}`,
            { monthCount: MAX_RANGE_MONTHS },
          )}
          formats={FORMATS}
          createFile={createFile}
          onClose={sheet.close}
        >
          <FieldRow>
            <SelectInput
              label={t('reports.commission.export.firstMonth')}
              options={listMonthOptions(month > currentMonth ? month : currentMonth)}
              value={months.firstMonth}
              onChange={handleFirstMonthChange}
            />
            <SelectInput
              label={t('reports.commission.export.lastMonth')}
              options={listMonthOptions(
                addMonths(months.firstMonth, MAX_RANGE_MONTHS - 1),
                MAX_RANGE_MONTHS,
              ).reverse()}
              value={months.lastMonth}
              onChange={(lastMonth) => setMonths({ ...months, lastMonth })}
            />
          </FieldRow>
        </FileActionsSheet>
      )}
    </>
  );
}
