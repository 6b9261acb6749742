import { isPositiveDecimal } from '@tonnebook/shared/deals/amounts';
import type { PaymentInput } from '@tonnebook/shared/deals/billingInput';
import { positiveAmountSchema } from '@tonnebook/shared/fieldSchemas';
import { roundMoney, subtractMoney } from '@tonnebook/shared/money';
import type { Decimal } from '@tonnebook/shared/values';
import Big from 'big.js';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Pill from '../ui/Pill';
import Row from '../ui/Row';

/** A shortfall up to this fraction of the balance is offered as the bank charge. */
const MAX_BANK_CHARGE_FRACTION = '0.01';

type Props = { methods: UseFormReturn<PaymentInput>; balance: Decimal };

export default function PaymentShortcuts({ methods, balance }: Props): ReactElement {
  const { t } = useTranslation();
  const [amount, bankCharge] = useWatch({
    control: methods.control,
    name: ['amount', 'bankCharge'],
  });
  const subtractFromBalance = (input: string): Decimal =>
    subtractMoney(balance, positiveAmountSchema.safeParse(input).data ?? '0');
  const setAmount = (value: Decimal): void =>
    methods.setValue('amount', value, { shouldValidate: true });
  const shortfall = subtractFromBalance(amount);
  const isLikelyBankCharge =
    !bankCharge &&
    isPositiveDecimal(shortfall) &&
    new Big(balance).times(MAX_BANK_CHARGE_FRACTION).gte(shortfall);
  return (
    <Row isWrapping>
      <Pill
        label={t('billing.payment.fullBalance')}
        onPress={() => setAmount(subtractFromBalance(bankCharge))}
      />
      <Pill
        label={t('billing.payment.half')}
        onPress={() => setAmount(roundMoney(new Big(balance).div(2)))}
      />
      {isLikelyBankCharge && (
        <Pill
          label={t('billing.payment.restIsCharge', { amount: shortfall })}
          onPress={() => methods.setValue('bankCharge', shortfall)}
        />
      )}
    </Row>
  );
}
