import type { Lead } from '@tonnebook/shared/records/crm';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { formatContactCaption } from '../crm/contactCaption';
import PendingBadge from '../offline/PendingBadge';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';
import StatusBadge from '../ui/StatusBadge';
import Tag from '../ui/Tag';
import NextFollowUp from './NextFollowUp';

const MAX_GRADE_TAGS = 2;

type Props = { lead: Lead; ownerName?: string };

/** The card of a `LeadRow`. It leaves its top right corner free for the row's control. */
export default function LeadSummary({ lead, ownerName }: Props): ReactElement {
  const hiddenGradeCount = lead.grades.length - MAX_GRADE_TAGS;
  return (
    <Card>
      <Row gap="md" style={styles.heading}>
        <Avatar name={lead.company} />
        <Column isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {lead.company}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {formatContactCaption(lead, ownerName)}
          </AppText>
        </Column>
      </Row>
      <Row gap="xs" isWrapping>
        <StatusBadge status={lead.status} />
        <PendingBadge recordId={lead.id} />
        {lead.grades.slice(0, MAX_GRADE_TAGS).map((grade) => (
          <Tag key={grade} label={grade} />
        ))}
        {hiddenGradeCount > 0 && <Tag label={`+${hiddenGradeCount}`} />}
        <NextFollowUp lead={lead} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: MIN_TOUCH_SIZE, paddingRight: MIN_TOUCH_SIZE + SPACING.sm },
});
