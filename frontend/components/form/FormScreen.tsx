import type { ReactElement, ReactNode } from 'react';
import StackScreen from '../layout/StackScreen';
import DraftNotice from './DraftNotice';
import SubmitSection, { type SubmitSectionProps } from './SubmitSection';

type Props = SubmitSectionProps & { title: string; headerActions?: ReactNode; children: ReactNode };

export default function FormScreen({
  title,
  headerActions,
  children,
  ...submitProps
}: Props): ReactElement {
  return (
    <StackScreen
      title={title}
      headerActions={headerActions}
      footer={<SubmitSection {...submitProps} />}
    >
      <DraftNotice form={submitProps.form} />
      {children}
    </StackScreen>
  );
}
