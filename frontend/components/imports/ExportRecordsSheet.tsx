import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useExecuteCommand } from '../../hooks/data/useExecuteCommand';
import FileActionsSheet from '../files/FileActionsSheet';
import { FILE_TRANSFER_OPTIONS } from './importer';

type Props = { kind: 'leads' | 'customers'; onClose(): void };

export default function ExportRecordsSheet({ kind, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const executeCommand = useExecuteCommand();
  return (
    <FileActionsSheet
      title={t(`imports.export.${kind}.title`)}
      description={t(`imports.export.${kind}.description`)}
      formats={['xlsx']}
      createFile={() => executeCommand('exportBuyers', { kind }, FILE_TRANSFER_OPTIONS)}
      onClose={onClose}
    />
  );
}
