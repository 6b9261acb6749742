import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '../../constants/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import type { IconName } from '../ui/Icon';
import IconCircle from '../ui/IconCircle';
import Row from '../ui/Row';

type Props = { title: string; icon: IconName; tone: Tone; children: ReactNode };

export default function TitledCard({ title, icon, tone, children }: Props): ReactElement {
  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <IconCircle icon={icon} tone={tone} />
          <Column isFlexible>
            <AppText role="heading" variant="subheading">
              {title}
            </AppText>
          </Column>
        </Row>
        {children}
      </Column>
    </Card>
  );
}
