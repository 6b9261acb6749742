import type { ReactElement, ReactNode } from 'react';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';
import HeadlineAmount from './HeadlineAmount';

type Props = {
  title: string;
  badge: ReactNode;
  amount: string;
  caption: string;
  children?: ReactNode;
};

/** The first card of a contract, shipment or invoice. */
export default function DealSummaryCard({
  title,
  badge,
  amount,
  caption,
  children,
}: Props): ReactElement {
  return (
    <Card>
      <Row>
        <Column isFlexible>
          <AppText variant="bodyStrong">{title}</AppText>
        </Column>
        {badge}
      </Row>
      <Column>
        <HeadlineAmount text={amount} />
        <AppText variant="caption" color="muted" isNumeric>
          {caption}
        </AppText>
      </Column>
      {children}
    </Card>
  );
}
