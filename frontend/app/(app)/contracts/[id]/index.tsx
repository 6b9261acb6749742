import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ContractDetail from '../../../../components/contracts/ContractDetail';
import RouteRecordScreen from '../../../../components/data/RouteRecordScreen';

export default function ContractScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RouteRecordScreen collection="contracts" title={t('contracts.contract')}>
      {(contract) => <ContractDetail contract={contract} />}
    </RouteRecordScreen>
  );
}
