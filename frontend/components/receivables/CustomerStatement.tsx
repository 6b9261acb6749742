import { LEDGER_PERIODS } from '@tonnebook/shared/deals/ledger';
import type { Customer } from '@tonnebook/shared/records/crm';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useClock';
import { useCustomerLedgers } from '../../hooks/useReceivables';
import { buildStatementDocument } from '../../services/deals/statementDocument';
import { buildBuyerParty } from '../../services/pdf/parties';
import RecordScreen from '../data/RecordScreen';
import BuyerPdfScreen from '../deals/BuyerPdfScreen';

type Props = { customer: Customer };

export default function CustomerStatement({ customer }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const params = useLocalSearchParams();
  const period = LEDGER_PERIODS.find((value) => value === params.period) ?? 'all';
  return (
    <RecordScreen
      title={t('billing.pdf.statement')}
      query={useCustomerLedgers(customer.id, period)}
    >
      {(ledgers) => (
        <BuyerPdfScreen
          document={buildStatementDocument(
            ledgers,
            buildBuyerParty(customer),
            ledgers[0]?.statementDate ?? today,
          )}
          buyer={customer}
          related={{ collection: 'customers', id: customer.id }}
        />
      )}
    </RecordScreen>
  );
}
