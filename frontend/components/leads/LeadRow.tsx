import type { Lead } from '@tonnebook/shared/records/crm';
import { formatCountry } from '@tonnebook/shared/reference/countries';
import { memo, type ReactElement } from 'react';
import { openRecord } from '../../utils/navigation';
import PendingBadge from '../offline/PendingBadge';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';
import StatusBadge from '../ui/StatusBadge';
import Tag from '../ui/Tag';

type Props = { lead: Lead };

export default memo(function LeadRow({ lead }: Props): ReactElement {
  return (
    <Card onPress={() => openRecord({ collection: 'leads', id: lead.id })}>
      <Row gap="md">
        <Avatar name={lead.company} />
        <Column isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {lead.company}
          </AppText>
          <AppText variant="caption" color="muted">
            {[lead.contactName, formatCountry(lead.country)].filter(Boolean).join(' · ')}
          </AppText>
        </Column>
      </Row>
      <Row isWrapping>
        <StatusBadge status={lead.status} />
        <PendingBadge recordId={lead.id} />
        {lead.grades.map((grade) => (
          <Tag key={grade} label={grade} />
        ))}
      </Row>
    </Card>
  );
});
