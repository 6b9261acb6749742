import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGrades } from '../../hooks/useGrades';
import { useRecentChoices } from '../../hooks/useRecentChoices';
import PickerSheet from '../ui/PickerSheet';

type Props = { selectedGrade?: string; onSelect(grade: string): void; onClose(): void };

export default function GradePickerSheet({
  selectedGrade,
  onSelect,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { recentValues, rememberValue } = useRecentChoices('grade');
  return (
    <PickerSheet
      title={t('trade.grade')}
      options={useGrades().map(({ code, description }) => ({
        value: code,
        label: code,
        description,
      }))}
      selectedValues={selectedGrade ? [selectedGrade] : []}
      recentValues={recentValues}
      allowsCustomValue
      onSelect={(grade) => {
        rememberValue(grade);
        onSelect(grade);
      }}
      onClose={onClose}
    />
  );
}
