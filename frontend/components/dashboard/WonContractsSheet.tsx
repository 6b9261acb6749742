import { buildWonContractsQuery, type MetricScope } from '@tonnebook/shared/dashboard/metrics';
import { formatMoney, formatShortDate } from '@tonnebook/shared/format';
import { convertFromCents } from '@tonnebook/shared/money';
import type { Contract } from '@tonnebook/shared/records/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useWonContracts } from '../../hooks/useDashboard';
import { openRecord } from '../../utils/navigation';
import AppText from '../ui/AppText';
import ListRow from '../ui/ListRow';
import DrillDownSheet from './DrillDownSheet';
import { formatPeriod } from './formatPeriod';

type Props = { title: string; scope: MetricScope; onClose(): void };

export default function WonContractsSheet({ scope, ...sheetProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { baseCurrency } = useSession().tenant;
  const { count = 0, sum = 0 } = useWonContracts(scope).data ?? {};
  const total = formatMoney(convertFromCents(sum), baseCurrency);

  function renderRow(contract: Contract): ReactElement {
    return (
      <ListRow
        title={contract.customerName}
        subtitle={`${contract.number} · ${formatShortDate(contract.contractDate)}`}
        value={formatMoney(contract.baseValue, baseCurrency)}
        trailing={
          contract.currency !== baseCurrency && (
            <AppText variant="small" color="muted" isNumeric>
              {formatMoney(contract.total, contract.currency)}
            </AppText>
          )
        }
        onPress={() => openRecord({ collection: 'contracts', id: contract.id })}
      />
    );
  }

  return (
    <DrillDownSheet
      {...sheetProps}
      query={buildWonContractsQuery(scope)}
      explanation={t('dashboard.explanation.contracts', {
        count,
        total,
        period: formatPeriod(scope.period),
      })}
      renderRow={renderRow}
    />
  );
}
