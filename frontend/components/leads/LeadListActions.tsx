import { isManager } from '@tonnebook/shared/permissions';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import type { LeadScope } from '../../hooks/useLeads';
import type { LeadSelection } from '../../hooks/useLeadSelection';
import { useSheetState } from '../../hooks/useSheetState';
import ExportRecordsSheet from '../imports/ExportRecordsSheet';
import ActionSheet, { type SheetAction } from '../ui/ActionSheet';
import FilterButton from '../ui/FilterButton';
import IconButton from '../ui/IconButton';
import LeadFilterSheet from './LeadFilterSheet';

type Props = { scope: LeadScope; onScopeChange(scope: LeadScope): void; selection: LeadSelection };

export default function LeadListActions({ scope, onScopeChange, selection }: Props): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const transferSheet = useSheetState();
  const exportSheet = useSheetState();
  const filterSheet = useSheetState();
  const hasFilters = Boolean(scope.ownerId ?? scope.grade);
  const isSelecting = selection.selectedIds !== undefined;
  const transferActions: SheetAction[] = [
    {
      label: t('crm.leads.transfer.import'),
      description: t('crm.leads.transfer.importDescription'),
      icon: 'cloud-upload-outline',
      onPress: () => router.push('/import/leads'),
    },
    {
      label: t('crm.leads.transfer.export'),
      description: t('crm.leads.transfer.exportDescription'),
      icon: 'download-outline',
      onPress: exportSheet.open,
    },
  ];

  return (
    <>
      {isSelecting && (
        <IconButton
          icon="close"
          label={t('crm.leads.selection.stop')}
          onPress={selection.stopSelecting}
        />
      )}
      {!isSelecting && isManager(member) && (
        <IconButton
          icon="checkmark-circle-outline"
          label={t('crm.leads.selection.start')}
          onPress={() => selection.selectLeads([])}
        />
      )}
      <IconButton
        icon="cloud-upload-outline"
        label={t('crm.leads.transfer.title')}
        onPress={transferSheet.open}
      />
      <FilterButton hasActiveFilters={hasFilters} onPress={filterSheet.open} />
      {transferSheet.isOpen && (
        <ActionSheet
          title={t('crm.leads.transfer.title')}
          actions={transferActions}
          onClose={transferSheet.close}
        />
      )}
      {exportSheet.isOpen && <ExportRecordsSheet kind="leads" onClose={exportSheet.close} />}
      {filterSheet.isOpen && (
        <LeadFilterSheet scope={scope} onChange={onScopeChange} onClose={filterSheet.close} />
      )}
    </>
  );
}
