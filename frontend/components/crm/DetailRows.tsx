import type { ReactElement } from 'react';
import DetailRow from '../ui/DetailRow';
import RowGroup from '../ui/RowGroup';

type Props = { rows: { label: string; value: string }[] };

/** A card of the `rows` that have a value. */
export default function DetailRows({ rows }: Props): ReactElement {
  return (
    <RowGroup>
      {rows
        .filter(({ value }) => value !== '')
        .map((row) => (
          <DetailRow key={row.label} {...row} />
        ))}
    </RowGroup>
  );
}
