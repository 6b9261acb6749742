import type { ReactElement, ReactNode } from 'react';
import Sheet from '../ui/Sheet';
import DraftNotice from './DraftNotice';
import SubmitSection, { type SubmitSectionProps } from './SubmitSection';

type Props = SubmitSectionProps & { title: string; onClose(): void; children: ReactNode };

export default function FormSheet({
  title,
  onClose,
  children,
  ...submitProps
}: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <DraftNotice form={submitProps.form} />
      {children}
      <SubmitSection {...submitProps} />
    </Sheet>
  );
}
