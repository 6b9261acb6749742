import type { Buyer } from '@tonnebook/shared/crm/buyers';
import { formatCountry } from '@tonnebook/shared/reference/countries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberNames } from '../../hooks/useMembers';
import RelatedWrites from '../offline/RelatedWrites';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Column from '../ui/Column';
import Row from '../ui/Row';
import BuyerQuickActions from './BuyerQuickActions';

type Props = { buyer: Buyer };

export default function BuyerHeader({ buyer }: Props): ReactElement {
  const { t } = useTranslation();
  const name = useMemberNames()(buyer.ownerId);
  const captionParts = [
    buyer.contactName,
    formatCountry(buyer.country),
    name && t('crm.ownedBy', { name }),
  ];
  return (
    <>
      <RelatedWrites recordId={buyer.id} />
      <Row gap="md">
        <Avatar name={buyer.company} size={64} />
        <Column isFlexible>
          <AppText role="heading" variant="title" selectable>
            {buyer.company}
          </AppText>
          <AppText variant="caption" color="muted">
            {captionParts.filter(Boolean).join(' · ')}
          </AppText>
        </Column>
      </Row>
      <BuyerQuickActions buyer={buyer} />
    </>
  );
}
