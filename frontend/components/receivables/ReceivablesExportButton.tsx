import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useExecuteCommand } from '../../hooks/data/useExecuteCommand';
import { useSheetState } from '../../hooks/useSheetState';
import FileActionsSheet from '../files/FileActionsSheet';
import IconButton from '../ui/IconButton';

export default function ReceivablesExportButton(): ReactElement {
  const { t } = useTranslation();
  const executeCommand = useExecuteCommand();
  const exportSheet = useSheetState();
  return (
    <>
      <IconButton
        icon="download-outline"
        label={t('billing.list.export')}
        onPress={exportSheet.open}
      />
      {exportSheet.isOpen && (
        <FileActionsSheet
          title={t('billing.list.export')}
          description={t('billing.list.exportDescription')}
          formats={['xlsx']}
          createFile={() => executeCommand('exportReceivables', {})}
          onClose={exportSheet.close}
        />
      )}
    </>
  );
}
