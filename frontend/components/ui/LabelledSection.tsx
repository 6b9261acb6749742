import type { ReactElement, ReactNode } from 'react';
import AppText from './AppText';
import Column from './Column';

type Props = { label: string; children: ReactNode };

export default function LabelledSection({ label, children }: Props): ReactElement {
  return (
    <Column gap="sm">
      <AppText role="heading" variant="label" color="muted">
        {label}
      </AppText>
      {children}
    </Column>
  );
}
