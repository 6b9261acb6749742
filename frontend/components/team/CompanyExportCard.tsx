import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useExecuteCommand } from '../../hooks/data/useExecuteCommand';
import { getErrorMessage } from '../../services/errorMessages';
import type { OutputFile } from '../../services/files';
import FileButtons from '../files/FileButtons';
import AppText from '../ui/AppText';
import Notice from '../ui/Notice';
import TitledCard from './TitledCard';

const EXPORT_TIMEOUT_MS = 300_000;

export default function CompanyExportCard(): ReactElement {
  const { t } = useTranslation();
  const executeCommand = useExecuteCommand();
  const [errorMessage, setErrorMessage] = useState<string>();

  function createArchive(): Promise<OutputFile> {
    setErrorMessage(undefined);
    return executeCommand('exportCompanyData', {}, { timeoutMs: EXPORT_TIMEOUT_MS });
  }

  return (
    <TitledCard title={t('team.companyData.exportTitle')} icon="archive-outline" tone="primary">
      <AppText color="muted">{t('team.companyData.exportMessage')}</AppText>
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <FileButtons
        isPdf={false}
        createFile={createArchive}
        onError={(error) => setErrorMessage(getErrorMessage(error))}
      />
    </TitledCard>
  );
}
