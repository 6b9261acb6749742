import { formatExchangeRate } from '@tonnebook/shared/exchangeRates';
import { formatDate } from '@tonnebook/shared/format';
import type { Contract } from '@tonnebook/shared/records/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useRecord } from '../../hooks/data/useRecord';
import { listTermFacts } from '../../services/deals/contractText';
import FactGroup from '../deals/FactGroup';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import SectionTitle from '../ui/SectionTitle';

type Props = { contract: Contract };

export default function ContractTermsSection({ contract }: Props): ReactElement {
  const { t } = useTranslation();
  const { baseCurrency } = useSession().tenant;
  const { currency, fxToBase, terms } = contract;
  const trader = useRecord('members', contract.traderId).data;
  const rateText = formatExchangeRate({
    fromCurrency: currency,
    toCurrency: baseCurrency,
    rate: fxToBase,
  });
  return (
    <>
      <SectionTitle title={t('contracts.terms.title')} />
      <FactGroup
        facts={[
          { label: t('contracts.form.contractDate'), value: formatDate(contract.contractDate) },
          { label: t('contracts.trader'), value: trader?.name ?? '' },
          {
            label: t('contracts.terms.exchangeRate'),
            value: currency === baseCurrency ? '' : rateText,
          },
          ...listTermFacts(contract),
        ]}
      />
      {terms.notes !== '' && (
        <Card>
          <AppText variant="label" color="muted">
            {t('contracts.terms.notes')}
          </AppText>
          <AppText selectable>{terms.notes}</AppText>
        </Card>
      )}
    </>
  );
}
