import { formatAmount } from '@tonnebook/shared/format';
import type { QuoteLine } from '@tonnebook/shared/records/quotation';
import type { CurrencyCode } from '@tonnebook/shared/values';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGrades } from '../../hooks/useGrades';
import { formatLmeFormula } from '../../services/lmeFormula';
import RowGroup from '../ui/RowGroup';
import LineRow from './LineRow';

type Props = { lines: readonly QuoteLine[]; currency: CurrencyCode };

/** The priced lines of a quotation or contract, as one card. */
export default function LineList({ lines, currency }: Props): ReactElement {
  const { t } = useTranslation();
  const grades = useGrades();
  return (
    <RowGroup>
      {lines.map(({ grade, tonnes, unitPrice, total, lme }, index) => (
        <LineRow
          key={index}
          gradeText={grade}
          grades={grades}
          description={t('trade.lineQuantity', { tonnes, unitPrice, currency })}
          formula={lme ? formatLmeFormula(lme, 'short') : undefined}
          total={formatAmount(total)}
        />
      ))}
    </RowGroup>
  );
}
