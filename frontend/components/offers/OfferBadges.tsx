import type { MaterialOffer } from '@tonnebook/shared/records/offer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PendingBadge from '../offline/PendingBadge';
import Badge from '../ui/Badge';
import Row from '../ui/Row';
import Tag from '../ui/Tag';

type Props = { offer: MaterialOffer };

export default function OfferBadges({ offer }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" isWrapping>
      <Badge
        label={t(`portal.offer.visibility.${offer.isPublic ? 'public' : 'private'}`)}
        tone={offer.isPublic ? 'primary' : 'neutral'}
      />
      <PendingBadge recordId={offer.id} />
      <Tag label={offer.grade} />
    </Row>
  );
}
