import type { ReactElement } from 'react';
import Sheet from '../ui/Sheet';
import RecordSearchList, { type RecordSearchProps } from './RecordSearchList';

type Props = RecordSearchProps & { title: string; onClose(): void };

/** Picks one lead, customer or contract, searching all of them and not only a loaded page. */
export default function RecordPickerSheet({ title, onClose, ...listProps }: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose} hasOwnList>
      <RecordSearchList {...listProps} />
    </Sheet>
  );
}
