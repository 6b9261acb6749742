import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ContractForm from '../../../../components/contracts/ContractForm';
import { buildValuesFromContract } from '../../../../components/contracts/contractFormValues';
import RouteRecordScreen from '../../../../components/data/RouteRecordScreen';

export default function EditContractScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RouteRecordScreen collection="contracts" title={t('contracts.form.editTitle')}>
      {(contract) => (
        <ContractForm contract={contract} defaultValues={buildValuesFromContract(contract)} />
      )}
    </RouteRecordScreen>
  );
}
