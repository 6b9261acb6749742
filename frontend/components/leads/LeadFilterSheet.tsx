import { isManager } from '@tonnebook/shared/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import type { LeadScope } from '../../hooks/useLeads';
import { useMemberFilterOptions } from '../crm/useMemberFilterOptions';
import SelectInput from '../form/SelectInput';
import { useGradeOptions } from '../grades/useGradeOptions';
import FilterSheet from '../ui/FilterSheet';

type Props = { scope: LeadScope; onChange(scope: LeadScope): void; onClose(): void };

export default function LeadFilterSheet({ scope, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const ownerOptions = useMemberFilterOptions();
  const gradeOptions = [
    { value: '', label: t('crm.leads.filters.anyGrade') },
    ...useGradeOptions(),
  ];

  return (
    <FilterSheet
      closeLabel={t('crm.leads.filters.apply')}
      hasActiveFilters={Boolean(scope.ownerId || scope.grade)}
      onClear={() => onChange({})}
      onClose={onClose}
    >
      {isManager(member) && (
        <SelectInput
          label={t('crm.fields.owner')}
          options={ownerOptions}
          value={scope.ownerId ?? ''}
          onChange={(ownerId) => onChange({ ...scope, ownerId: ownerId || undefined })}
        />
      )}
      <SelectInput
        label={t('crm.leads.filters.grade')}
        options={gradeOptions}
        pickerName="gradeFilter"
        allowsCustomValue
        value={scope.grade ?? ''}
        onChange={(grade) => onChange({ ...scope, grade: grade || undefined })}
      />
    </FilterSheet>
  );
}
