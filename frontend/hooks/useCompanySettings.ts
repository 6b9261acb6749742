import { companySettingsSchema, type CompanySettings } from '@tonnebook/shared/commands/company';
import { getCompanySettings } from '@tonnebook/shared/companySettings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../contexts/SessionContext';
import { buildCommandWrite } from '../services/writeQueue/writeRequests';
import type { AppForm } from './forms/useAppForm';
import { useQueuedForm } from './forms/useQueuedForm';

export function useCompanySettingsForm(onSaved: () => void): AppForm<CompanySettings> {
  const { t } = useTranslation();
  const { tenant } = useSession();
  const [initialTenant] = useState(tenant);

  return useQueuedForm({
    draftKey: 'branding',
    schema: companySettingsSchema,
    defaultValues: getCompanySettings(tenant),
    version: tenant.version,
    buildWrite({ changes, version }) {
      // After a `stale-version` error the form restarts its edit from the live tenant.
      const baseline = getCompanySettings(
        version === initialTenant.version ? initialTenant : tenant,
      );
      const previousValues = companySettingsSchema
        .keyof()
        .options.filter((fieldName) => fieldName in changes)
        .map((fieldName): [keyof CompanySettings, string | null] => [
          fieldName,
          baseline[fieldName],
        ]);
      return {
        ...buildCommandWrite(
          { collection: 'tenants', recordId: tenant.id, label: t('company.writeLabel') },
          'updateCompanySettings',
          { changes, previousValues },
        ),
        files: { kind: 'logo', previousUrls: tenant.logoUrl ? [tenant.logoUrl] : [] },
      };
    },
    successMessage: t('company.saved'),
    onSaved,
  });
}
