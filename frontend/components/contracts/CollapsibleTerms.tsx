import { useState, type ReactElement } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatContractDelivery, joinTextParts } from '../../services/deals/contractText';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';
import RowGroup from '../ui/RowGroup';
import type { ContractFormValues } from './contractFormValues';

type Props = { control: Control<ContractFormValues>; children: ReactElement };

/** Summarizes the optional terms in one row, until the user opens them or one of them is invalid. */
export default function CollapsibleTerms({ control, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const terms = useWatch({ control, name: 'terms' });
  const { errors } = useFormState({ control, name: 'terms' });
  if (errors.terms && !isExpanded) setIsExpanded(true);
  if (isExpanded) return children;

  return (
    <RowGroup>
      <ListRow
        leading={<IconCircle icon="options-outline" tone="primary" />}
        title={t('contracts.form.changeTerms')}
        subtitle={joinTextParts([
          formatContractDelivery(terms),
          terms.tolerancePercent && `±${terms.tolerancePercent}%`,
          Number(terms.advancePercent) > 0 &&
            t('contracts.terms.advanceSummary', { percent: `${terms.advancePercent}%` }),
          /^\d+$/.test(terms.paymentDays) &&
            t('contracts.terms.paymentPeriod', { count: Number(terms.paymentDays) }),
        ])}
        onPress={() => setIsExpanded(true)}
      />
    </RowGroup>
  );
}
