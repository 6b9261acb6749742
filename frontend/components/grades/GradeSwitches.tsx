import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import RowGroup from '../ui/RowGroup';
import SwitchRow from '../ui/SwitchRow';
import { NO_LME_METAL, type GradeFormValues } from './gradeFormValues';

type Props = { control: Control<GradeFormValues>; canArchive: boolean };

export default function GradeSwitches({ control, canArchive }: Props): ReactElement {
  const { t } = useTranslation();
  const hasLmeMetal = useWatch({ control, name: 'lmeMetal' }) !== NO_LME_METAL;
  const lmePricing = useController({ control, name: 'isLmePriced' }).field;
  const archiving = useController({ control, name: 'isArchived' }).field;
  return (
    <RowGroup>
      {hasLmeMetal && (
        <SwitchRow
          label={t('crm.grades.fields.isLmePriced')}
          description={t('crm.grades.fields.isLmePricedHint')}
          value={lmePricing.value}
          onChange={lmePricing.onChange}
        />
      )}
      {canArchive && (
        <SwitchRow
          label={t('crm.grades.archived')}
          description={t('crm.grades.archivedHint')}
          value={archiving.value}
          onChange={archiving.onChange}
        />
      )}
    </RowGroup>
  );
}
