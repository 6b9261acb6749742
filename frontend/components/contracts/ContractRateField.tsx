import { formatExchangeRate, getConversionFactor } from '@tonnebook/shared/exchangeRates';
import { isManager } from '@tonnebook/shared/permissions';
import type { Contract } from '@tonnebook/shared/records/contract';
import type { ReactElement } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useIsOnline } from '../../hooks/useConnection';
import { useExchangeRate } from '../../hooks/useExchangeRates';
import DecimalField from '../form/DecimalField';
import Notice from '../ui/Notice';
import { getRetainedRate, type ContractFormValues } from './contractFormValues';

type Props = { control: Control<ContractFormValues>; contract?: Contract };

/** States the rate that the contract will fix. It is an input for a Manager, and when none exists. */
export default function ContractRateField({ control, contract }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { member, tenant } = useSession();
  const isOnline = useIsOnline();
  const [currency, contractDate, enteredRate] = useWatch({
    control,
    name: ['currency', 'contractDate', 'fxToBase'],
  });
  const hasError = Boolean(useFormState({ control, name: 'fxToBase' }).errors.fxToBase);
  const tableRate = useExchangeRate(currency, tenant.baseCurrency, contractDate).data;
  const isLoading = tableRate === undefined && isOnline && !hasError;
  if (currency === tenant.baseCurrency || isLoading) return null;

  const defaultRate =
    getRetainedRate(contract, { currency, contractDate }) ||
    (tableRate ? getConversionFactor(tableRate, currency) : '');
  const rate =
    defaultRate &&
    formatExchangeRate({
      fromCurrency: currency,
      toCurrency: tenant.baseCurrency,
      rate: defaultRate,
    });
  if (rate && !isManager(member) && !enteredRate && !hasError) {
    return (
      <Notice
        tone="info"
        icon="swap-horizontal-outline"
        message={t('contracts.form.rateFixed', { rate })}
      />
    );
  }
  return (
    <DecimalField
      control={control}
      name="fxToBase"
      kind="quantity"
      label={t('contracts.form.rate', { currency })}
      unit={tenant.baseCurrency}
      placeholder={defaultRate}
      hint={
        rate
          ? t(isManager(member) ? 'contracts.form.rateOverridable' : 'contracts.form.rateFixed', {
              rate,
            })
          : t('contracts.form.rateMissing')
      }
    />
  );
}
