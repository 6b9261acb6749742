import type { ReactElement, ReactNode } from 'react';
import ConnectionBanner from '../offline/ConnectionBanner';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import Row from '../ui/Row';
import ScreenFrame, { type ScreenContentProps } from './ScreenFrame';

type Props = ScreenContentProps & { title: string; subtitle: string; headerActions?: ReactNode };

export default function TabScreen({
  title,
  subtitle,
  headerActions,
  ...contentProps
}: Props): ReactElement {
  const header = (
    <>
      <ConnectionBanner />
      <Row>
        <Column isFlexible>
          <AppText role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {subtitle || '\u00A0'}
          </AppText>
        </Column>
        {headerActions}
      </Row>
    </>
  );
  return <ScreenFrame {...contentProps} header={header} bottomInset={0} />;
}
