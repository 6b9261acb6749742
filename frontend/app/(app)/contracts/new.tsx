import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ContractForm from '../../../components/contracts/ContractForm';
import {
  buildBlankValues,
  buildValuesFromQuotation,
} from '../../../components/contracts/contractFormValues';
import RecordScreen from '../../../components/data/RecordScreen';
import { useRecord } from '../../../hooks/data/useRecord';
import { useToday } from '../../../hooks/useClock';

const DEFAULT_CURRENCY = 'USD';

export default function NewContractScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { quotationId, customerId = '' } = useLocalSearchParams<{
    quotationId?: string;
    customerId?: string;
  }>();
  const quotationQuery = useRecord('quotations', quotationId);
  if (!quotationId)
    return <ContractForm defaultValues={buildBlankValues(customerId, DEFAULT_CURRENCY, today)} />;
  return (
    <RecordScreen title={t('contracts.form.newTitle')} query={quotationQuery}>
      {(quotation) => (
        <ContractForm
          quotation={quotation}
          defaultValues={buildValuesFromQuotation(quotation, today)}
        />
      )}
    </RecordScreen>
  );
}
