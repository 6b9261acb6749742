import type { LeadInput } from '@tonnebook/shared/crm/leads';
import { isManager } from '@tonnebook/shared/permissions';
import { getCountryName } from '@tonnebook/shared/reference/countries';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import MemberField from '../../../components/form/MemberField';
import { FILE_TRANSFER_OPTIONS, type Importer } from '../../../components/imports/importer';
import ImportFlow from '../../../components/imports/ImportFlow';
import { useSession } from '../../../contexts/SessionContext';
import { useExecuteCommand } from '../../../hooks/data/useExecuteCommand';

export default function ImportLeadsScreen(): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const executeCommand = useExecuteCommand();
  const { control, getValues } = useForm({ defaultValues: { ownerId: member.id } });
  const importer: Importer<LeadInput> = {
    kind: 'leads',
    resultPath: '/leads',
    fetchPreview: (request) => executeCommand('previewLeadImport', request, FILE_TRANSFER_OPTIONS),
    summarizeRecord: ({ company, country, contactName, email, phone, grades }) => ({
      title: company,
      details: [getCountryName(country), contactName, email, phone, grades.join(', ')],
    }),
    sendBatch: (leads, operationId) =>
      executeCommand('importLeads', { leads, ...getValues() }, { operationId }),
  };
  return (
    <ImportFlow importer={importer}>
      {isManager(member) && (
        <MemberField control={control} name="ownerId" label={t('imports.columns.owner')} />
      )}
    </ImportFlow>
  );
}
