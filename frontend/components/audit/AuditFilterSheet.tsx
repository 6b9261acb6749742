import { PORTAL_ACTOR_ID, SYSTEM_ACTOR_ID } from '@tonnebook/shared/records/base';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NO_AUDIT_FILTERS, type AuditFilters } from '../../hooks/useAuditLog';
import { useMembers } from '../../hooks/useMembers';
import { AUDITED_COLLECTIONS, getRecordTypeName } from '../../services/audit/entrySubjects';
import SelectInput from '../form/SelectInput';
import DateInput from '../ui/DateInput';
import FilterSheet from '../ui/FilterSheet';

type Props = { filters: AuditFilters; onChange(filters: AuditFilters): void; onClose(): void };

export default function AuditFilterSheet({ filters, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const members = useMembers().data ?? [];
  const userOptions = [
    { value: '', label: t('team.audit.filter.anyUser') },
    ...members.map(({ id, name }) => ({ value: id, label: name })),
    {
      value: PORTAL_ACTOR_ID,
      label: t('common.portalActor'),
      description: t('team.audit.filter.portalActor'),
    },
    {
      value: SYSTEM_ACTOR_ID,
      label: t('common.appName'),
      description: t('team.audit.filter.systemActor'),
    },
  ];
  const typeOptions = [
    { value: '', label: t('team.audit.filter.anyType') },
    ...AUDITED_COLLECTIONS.map((value) => ({ value, label: getRecordTypeName(value) })),
  ];
  const areDatesReversed = filters.toDate !== '' && filters.toDate < filters.fromDate;

  return (
    <FilterSheet
      closeLabel={t('common.done')}
      hasActiveFilters={Object.values(filters).some(Boolean)}
      onClear={() => onChange(NO_AUDIT_FILTERS)}
      onClose={onClose}
    >
      <SelectInput
        label={t('team.audit.filter.user')}
        options={userOptions}
        value={filters.userId}
        onChange={(userId) => onChange({ ...filters, userId })}
      />
      <SelectInput
        label={t('team.audit.filter.type')}
        options={typeOptions}
        value={filters.entity}
        onChange={(entity) => onChange({ ...filters, entity })}
      />
      <DateInput
        label={t('team.audit.filter.fromDate')}
        value={filters.fromDate}
        onChange={(fromDate) => onChange({ ...filters, fromDate })}
        isClearable
      />
      <DateInput
        label={t('team.audit.filter.toDate')}
        value={filters.toDate}
        onChange={(toDate) => onChange({ ...filters, toDate })}
        errorMessage={areDatesReversed ? t('team.audit.filter.reversedDates') : undefined}
        isClearable
      />
    </FilterSheet>
  );
}
