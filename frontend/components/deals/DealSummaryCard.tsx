import type { ReactElement, ReactNode } from 'react';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import type { ForegroundColor } from '../ui/foregroundColor';
import HeadlineAmount from '../ui/HeadlineAmount';
import Row from '../ui/Row';

type Props = {
  title: string;
  badge: ReactNode;
  amount: string;
  caption: string;
  captionColor?: ForegroundColor;
  children?: ReactNode;
};

/** The first card of a quotation, contract, shipment or invoice. */
export default function DealSummaryCard({
  title,
  badge,
  amount,
  caption,
  captionColor = 'muted',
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
        <AppText variant="caption" color={captionColor} isNumeric>
          {caption}
        </AppText>
      </Column>
      {children}
    </Card>
  );
}
