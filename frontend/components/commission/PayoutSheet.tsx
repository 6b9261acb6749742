import { getPayoutId } from '@tonnebook/shared/commission/months';
import type { TraderCommission } from '@tonnebook/shared/commission/report';
import { payoutDetailsSchema } from '@tonnebook/shared/commission/schemas';
import { formatMoney, formatMonth } from '@tonnebook/shared/format';
import type { IsoMonth } from '@tonnebook/shared/values';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useQueuedForm } from '../../hooks/forms/useQueuedForm';
import { useToday } from '../../hooks/useClock';
import { buildCommandWrite } from '../../services/writeQueue/writeRequests';
import DateField from '../form/DateField';
import FormSheet from '../form/FormSheet';
import TextField from '../form/TextField';
import Avatar from '../ui/Avatar';
import ListRow from '../ui/ListRow';
import RowGroup from '../ui/RowGroup';

export function getPayoutDraftKey(month: IsoMonth, traderId: string): string {
  return `payout:${getPayoutId(month, traderId)}`;
}

type Props = { month: IsoMonth; trader: TraderCommission; onClose(): void };

export default function PayoutSheet({ month, trader, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { baseCurrency } = useSession().tenant;
  const { traderId, traderName: name } = trader;
  const form = useQueuedForm({
    draftKey: getPayoutDraftKey(month, traderId),
    schema: payoutDetailsSchema,
    defaultValues: { date: useToday(), reference: '' },
    errorFields: { 'payout-date-out-of-range': 'date' },
    buildWrite: ({ values }) =>
      buildCommandWrite(
        {
          collection: 'commissionPayouts',
          recordId: getPayoutId(month, traderId),
          label: t('reports.commission.payout.createLabel', { name, month }),
        },
        'createCommissionPayout',
        { ...values, month, traderId },
      ),
    successMessage: t('reports.commission.payout.saved'),
    onSaved: onClose,
  });

  return (
    <FormSheet
      title={t('reports.commission.payout.record')}
      form={form}
      submitLabel={t('reports.commission.payout.save')}
      onClose={onClose}
    >
      <RowGroup>
        <ListRow
          title={name}
          subtitle={formatMonth(month)}
          leading={<Avatar name={name} />}
          value={formatMoney(trader.payable, baseCurrency)}
        />
      </RowGroup>
      <DateField control={form.control} name="date" label={t('reports.commission.payout.date')} />
      <TextField
        control={form.control}
        name="reference"
        kind="code"
        label={t('reports.commission.payout.reference')}
      />
    </FormSheet>
  );
}
