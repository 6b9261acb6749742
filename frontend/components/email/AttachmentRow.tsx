import type { ReactElement } from 'react';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import IconCircle from '../ui/IconCircle';
import Row from '../ui/Row';

type Props = { fileName: string };

export default function AttachmentRow({ fileName }: Props): ReactElement {
  return (
    <Row gap="sm">
      <IconCircle icon="attach-outline" tone="info" size={32} />
      <Column isFlexible>
        <AppText variant="label" numberOfLines={2}>
          {fileName}
        </AppText>
      </Column>
    </Row>
  );
}
