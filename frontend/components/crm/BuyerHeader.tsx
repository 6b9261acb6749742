import type { Buyer } from '@tonnebook/shared/crm/buyers';
import { isManager } from '@tonnebook/shared/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useMemberNames } from '../../hooks/useMembers';
import RelatedWrites from '../offline/RelatedWrites';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Column from '../ui/Column';
import Row from '../ui/Row';
import BuyerQuickActions from './BuyerQuickActions';
import { formatContactCaption } from './contactCaption';

const MAX_LARGE_TITLE_LENGTH = 30;

type Props = { buyer: Buyer };

export default function BuyerHeader({ buyer }: Props): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const name = useMemberNames()(buyer.ownerId);
  const ownerText = isManager(member) && name ? t('crm.ownedBy', { name }) : undefined;
  const titleVariant = buyer.company.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title';
  return (
    <>
      <RelatedWrites recordId={buyer.id} />
      <Row gap="md">
        <Avatar name={buyer.company} size={64} />
        <Column isFlexible>
          <AppText role="heading" variant={titleVariant} selectable>
            {buyer.company}
          </AppText>
          <AppText variant="caption" color="muted">
            {formatContactCaption(buyer, ownerText)}
          </AppText>
        </Column>
      </Row>
      <BuyerQuickActions buyer={buyer} />
    </>
  );
}
