import type { Buyer } from '@tonnebook/shared/crm/buyers';
import { LINKED_COLLECTIONS } from '@tonnebook/shared/records/crm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { buildCommandWrite, type WriteRequest } from '../../services/writeQueue/writeRequests';
import AppText from '../ui/AppText';
import ReassignFormSheet from './ReassignFormSheet';

type Props = {
  title: string;
  type: Buyer['type'];
  buyerIds: string[];
  currentOwnerId?: string;
  onSaved(): void;
  onClose(): void;
};

export default function ReassignBuyersSheet({
  type,
  buyerIds,
  ...sheetProps
}: Props): ReactElement {
  const { t } = useTranslation();

  function buildWrite(ownerId: string): WriteRequest {
    const [recordId = '', ...parentIds] = buyerIds;
    const target = {
      collection: LINKED_COLLECTIONS[type],
      recordId,
      parentIds,
      label: sheetProps.title,
    };
    return buildCommandWrite(target, 'reassignBuyers', { buyerIds, ownerId });
  }

  return (
    <ReassignFormSheet {...sheetProps} buildWrite={buildWrite}>
      <AppText color="muted">{t('crm.reassign.message')}</AppText>
    </ReassignFormSheet>
  );
}
