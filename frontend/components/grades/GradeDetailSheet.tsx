import type { Grade } from '@tonnebook/shared/reference/grades';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DetailRows from '../crm/DetailRows';
import AppText from '../ui/AppText';
import Sheet from '../ui/Sheet';

type Props = { grade: Grade; onClose(): void };

export default function GradeDetailSheet({ grade, onClose }: Props): ReactElement {
  const { t } = useTranslation();

  function formatLmeReference(): string {
    if (!grade.lmeMetal) return t('crm.grades.noLmeMetal');
    const metal = t(`common.metal.${grade.lmeMetal}`);
    return grade.isLmePriced ? metal : t('crm.grades.marketGuide', { metal });
  }

  const rows = [
    { label: t('crm.grades.fields.category'), value: t(`crm.gradeCategory.${grade.category}`) },
    { label: t('crm.grades.fields.aliases'), value: grade.aliases.join(', ') },
    { label: t('crm.grades.fields.baseMetal'), value: grade.baseMetal },
    { label: t('crm.grades.fields.lmeMetal'), value: formatLmeReference() },
    { label: t('crm.grades.fields.hsCode'), value: grade.hsCode },
  ];
  return (
    <Sheet title={grade.code} onClose={onClose}>
      {grade.description !== '' && <AppText color="muted">{grade.description}</AppText>}
      <DetailRows rows={rows} />
    </Sheet>
  );
}
