import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RouteRecordScreen from '../../../../components/data/RouteRecordScreen';
import DealPdfScreen from '../../../../components/deals/DealPdfScreen';
import { buildContractDocument } from '../../../../services/deals/contractDocument';

export default function ContractPdfScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RouteRecordScreen collection="contracts" title={t('contracts.pdf.title')}>
      {(contract) => (
        <DealPdfScreen
          contract={contract}
          related={{ collection: 'contracts', id: contract.id }}
          buildDocument={buildContractDocument}
        />
      )}
    </RouteRecordScreen>
  );
}
