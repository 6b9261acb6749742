import { LME_CURRENCY } from '@tonnebook/shared/pricing';
import { METALS } from '@tonnebook/shared/reference/metals';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DecimalField from '../form/DecimalField';
import FieldRow from '../form/FieldRow';
import SelectField from '../form/SelectField';
import Button from '../ui/Button';
import type { LineProps } from './lineForm';

type Props = Omit<LineProps, 'market'>;

/** The less common parts of an LME formula. They stay hidden while they hold their defaults. */
export default function FormulaFields({ methods: { control }, index }: Props): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const needsAttention = useWatch({
    control,
    name: `lines.${index}`,
    compute: (line) =>
      Boolean(line?.premiumUsd || line?.discountUsd || (line?.grade && !line.lmeMetal)),
  });
  if (needsAttention && !isExpanded) setIsExpanded(true);

  if (!isExpanded) {
    return (
      <Button
        label={t('trade.showFormulaOptions')}
        icon="options-outline"
        variant="text"
        isCompact
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  const unit = t('trade.perTonne', { currency: LME_CURRENCY });
  return (
    <>
      <SelectField
        control={control}
        name={`lines.${index}.lmeMetal`}
        label={t('trade.lmeMetal')}
        options={METALS.map((metal) => ({ value: metal, label: t(`common.metal.${metal}`) }))}
      />
      <FieldRow>
        <DecimalField
          control={control}
          name={`lines.${index}.premiumUsd`}
          kind="money"
          label={t('trade.premium')}
          unit={unit}
        />
        <DecimalField
          control={control}
          name={`lines.${index}.discountUsd`}
          kind="money"
          label={t('trade.discount')}
          unit={unit}
        />
      </FieldRow>
    </>
  );
}
