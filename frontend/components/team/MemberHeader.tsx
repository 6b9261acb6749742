import type { Member } from '@tonnebook/shared/records/team';
import type { ReactElement } from 'react';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';
import MemberBadge from './MemberBadge';

type Props = { member: Member };

export default function MemberHeader({ member }: Props): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <Avatar name={member.name} size={64} />
        <Column gap="xs" isFlexible>
          <Column>
            <AppText role="heading" variant="heading">
              {member.name}
            </AppText>
            {member.email !== '' && (
              <AppText variant="caption" color="muted" selectable>
                {member.email}
              </AppText>
            )}
          </Column>
          <Row>
            <MemberBadge member={member} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
