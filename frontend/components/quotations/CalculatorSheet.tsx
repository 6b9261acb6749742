import { EMPTY_LINE_INPUT, findLineGrade } from '@tonnebook/shared/lineInput';
import { LME_CURRENCY } from '@tonnebook/shared/pricing';
import { quotationInputSchema } from '@tonnebook/shared/quotations';
import type { Metal } from '@tonnebook/shared/reference/metals';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppForm } from '../../hooks/forms/useAppForm';
import { useGrades } from '../../hooks/useGrades';
import { useMarketData } from '../../hooks/useMarketData';
import DecimalField from '../form/DecimalField';
import FieldRow from '../form/FieldRow';
import FormSheet from '../form/FormSheet';
import GradeField from '../grades/GradeField';
import FormulaFields from '../trade/FormulaFields';
import { narrowToLineForm } from '../trade/lineForm';
import LinePrice from '../trade/LinePrice';
import CurrencyRow from './CurrencyRow';

const calculatorSchema = quotationInputSchema.pick({ currency: true, lines: true });
/** About one container. */
const DEFAULT_TONNES = '20';

type Props = { metal?: Metal; onClose(): void };

/** Prices one grade at a share of LME, and opens the quotation form with that line. */
export default function CalculatorSheet({ metal = 'copper', onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const grades = useGrades();
  const form = useAppForm({
    schema: calculatorSchema,
    defaultValues: {
      currency: LME_CURRENCY,
      lines: [
        {
          ...EMPTY_LINE_INPUT,
          grade: findLineGrade(grades, metal)?.code ?? '',
          tonnes: DEFAULT_TONNES,
          priceBasis: 'lme',
          lmeMetal: metal,
        },
      ],
    },
    onSubmit({ currency, lines }) {
      onClose();
      router.push({ pathname: '/quotations/new', params: { ...lines[0], currency } });
    },
  });
  const { control } = form;
  const methods = narrowToLineForm(form.methods);
  const market = useMarketData(useWatch({ control, name: 'currency' }));

  return (
    <FormSheet
      title={t('quotations.calculator.title')}
      form={form}
      submitLabel={t('quotations.calculator.submit')}
      onClose={onClose}
    >
      <CurrencyRow control={control} name="currency">
        <GradeField
          control={control}
          name="lines.0.grade"
          label={t('trade.grade')}
          onPicked={(gradeText) =>
            methods.setValue('lines.0.lmeMetal', findLineGrade(grades, gradeText)?.lmeMetal ?? '')
          }
        />
      </CurrencyRow>
      <FieldRow>
        <DecimalField
          control={control}
          name="lines.0.lmePercent"
          kind="quantity"
          label={t('trade.lmePercent')}
          unit="%"
        />
        <DecimalField
          control={control}
          name="lines.0.tonnes"
          kind="quantity"
          label={t('trade.quantity')}
          unit={t('trade.tonneUnit')}
        />
      </FieldRow>
      <FormulaFields methods={methods} index={0} />
      <LinePrice methods={methods} index={0} market={market} onNavigate={onClose} />
    </FormSheet>
  );
}
