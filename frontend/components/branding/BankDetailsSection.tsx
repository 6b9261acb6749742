import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useSheetState } from '../../hooks/useSheetState';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';
import RowGroup from '../ui/RowGroup';
import SectionTitle from '../ui/SectionTitle';
import BankDetailsSheet from './BankDetailsSheet';

export default function BankDetailsSection(): ReactElement {
  const { t } = useTranslation();
  const { bankDetails } = useSession().tenant;
  const sheet = useSheetState();
  return (
    <>
      <SectionTitle title={t('company.bank.title')} />
      <RowGroup>
        <ListRow
          leading={<IconCircle icon="card-outline" tone="info" />}
          title={bankDetails?.bankName ?? t('company.bank.add')}
          subtitle={bankDetails?.accountNumber ?? t('company.bank.addHint')}
          onPress={sheet.open}
        />
      </RowGroup>
      {sheet.isOpen && <BankDetailsSheet onClose={sheet.close} />}
    </>
  );
}
