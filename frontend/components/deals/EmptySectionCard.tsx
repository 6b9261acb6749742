import type { ReactElement } from 'react';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import type { IconName } from '../ui/Icon';
import IconCircle from '../ui/IconCircle';
import Row from '../ui/Row';

type Props = { icon: IconName; message: string };

export default function EmptySectionCard({ icon, message }: Props): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <IconCircle icon={icon} size={36} />
        <Column isFlexible>
          <AppText variant="caption" color="muted">
            {message}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
