import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DecimalField from '../form/DecimalField';
import FieldRow from '../form/FieldRow';
import Pill from '../ui/Pill';
import Row from '../ui/Row';
import FormulaFields from './FormulaFields';
import type { LineProps } from './lineForm';

const PRICE_BASES = ['fixed', 'lme'] as const;

export default function LineFields({ methods, index, market }: LineProps): ReactElement {
  const { t } = useTranslation();
  const { control } = methods;
  const priceBasis = useWatch({ control, name: `lines.${index}.priceBasis` });
  return (
    <>
      <Row role="radiogroup" isWrapping>
        {PRICE_BASES.map((basis) => (
          <Pill
            key={basis}
            label={t(`trade.priceBasis.${basis}`)}
            isSelected={basis === priceBasis}
            onPress={() => methods.setValue(`lines.${index}.priceBasis`, basis)}
          />
        ))}
      </Row>
      <FieldRow>
        <DecimalField
          control={control}
          name={`lines.${index}.tonnes`}
          kind="quantity"
          label={t('trade.quantity')}
          unit={t('trade.tonneUnit')}
        />
        {priceBasis === 'lme' && (
          <DecimalField
            control={control}
            name={`lines.${index}.lmePercent`}
            kind="quantity"
            label={t('trade.lmePercent')}
            unit="%"
          />
        )}
        {priceBasis === 'fixed' && (
          <DecimalField
            control={control}
            name={`lines.${index}.unitPrice`}
            kind="money"
            label={t('trade.unitPrice')}
            unit={market.currency}
          />
        )}
      </FieldRow>
      {priceBasis === 'lme' && <FormulaFields methods={methods} index={index} />}
    </>
  );
}
