import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecentChoices } from '../../hooks/useRecentChoices';
import { useGradeOptions } from '../grades/useGradeOptions';
import PickerSheet from '../ui/PickerSheet';

type Props = { selectedGrade?: string; onSelect(grade: string): void; onClose(): void };

export default function GradePickerSheet({
  selectedGrade,
  onSelect,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { recentValues, rememberValue } = useRecentChoices('grade');
  const options = useGradeOptions();
  return (
    <PickerSheet
      title={t('trade.grade')}
      options={options}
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
