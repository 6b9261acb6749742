import { formatAmount, formatDate } from '@tonnebook/shared/format';
import type { ImportRow } from '@tonnebook/shared/imports/preview';
import type { MetalPrice } from '@tonnebook/shared/records/price';
import { ADMIN_ROLES } from '@tonnebook/shared/roles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FILE_TRANSFER_OPTIONS, type Importer } from '../../../components/imports/importer';
import ImportFlow from '../../../components/imports/ImportFlow';
import RoleGate from '../../../components/layout/RoleGate';
import { useExecuteCommand } from '../../../hooks/data/useExecuteCommand';
import { requestConfirmation } from '../../../services/confirmation';

const MAX_LISTED_WARNINGS = 3;

export default function ImportPricesScreen(): ReactElement {
  const { t } = useTranslation();
  const executeCommand = useExecuteCommand();

  function describeWarnings({ record, issues }: ImportRow<MetalPrice>): string[] {
    return issues.flatMap(({ code, value }) => {
      if (!record || (code !== 'low-price' && code !== 'large-move')) return [];
      const parameters = {
        metal: t(`common.metal.${record.metal}`),
        price: formatAmount(record.price),
        previousPrice: value,
      };
      return `${formatDate(record.date)}: ${t(`prices.warning.${code}`, parameters)}`;
    });
  }

  const importer: Importer<MetalPrice> = {
    kind: 'prices',
    resultPath: '/prices',
    fetchPreview: (request) => executeCommand('previewPriceImport', request, FILE_TRANSFER_OPTIONS),
    summarizeRecord: ({ metal, date, price }) => ({
      title: t(`common.metal.${metal}`),
      details: [formatDate(date)],
      value: `${formatAmount(price)} ${t('prices.unit')}`,
    }),
    async confirmRows(rows) {
      const warnings = rows.flatMap(describeWarnings);
      if (warnings.length === 0) return;
      await requestConfirmation({
        title: t('imports.review.unusualTitle', { count: warnings.length }),
        message: warnings.slice(0, MAX_LISTED_WARNINGS).join('\n\n'),
        confirmLabel: t('imports.review.unusualConfirm'),
      });
    },
    sendBatch: (prices, operationId) => executeCommand('importPrices', { prices }, { operationId }),
  };
  return (
    <RoleGate title={t('imports.prices.title')} roles={ADMIN_ROLES}>
      <ImportFlow importer={importer} />
    </RoleGate>
  );
}
