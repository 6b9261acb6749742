import { formatExchangeRate } from '@tonnebook/shared/exchangeRates';
import { formatDate } from '@tonnebook/shared/format';
import type { DatedRate } from '@tonnebook/shared/records/price';
import { ADMIN_ROLES } from '@tonnebook/shared/roles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FILE_TRANSFER_OPTIONS, type Importer } from '../../../components/imports/importer';
import ImportFlow from '../../../components/imports/ImportFlow';
import RoleGate from '../../../components/layout/RoleGate';
import { useExecuteCommand } from '../../../hooks/data/useExecuteCommand';

export default function ImportRatesScreen(): ReactElement {
  const { t } = useTranslation();
  const executeCommand = useExecuteCommand();
  const importer: Importer<DatedRate> = {
    kind: 'rates',
    resultPath: '/exchange-rates',
    fetchPreview: (request) => executeCommand('previewRateImport', request, FILE_TRANSFER_OPTIONS),
    summarizeRecord: (rate) => ({
      title: formatExchangeRate(rate),
      details: [formatDate(rate.date)],
    }),
    sendBatch: (rates, operationId) => executeCommand('importRates', { rates }, { operationId }),
  };
  return (
    <RoleGate title={t('imports.rates.title')} roles={ADMIN_ROLES}>
      <ImportFlow importer={importer} />
    </RoleGate>
  );
}
