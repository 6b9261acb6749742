import type { ReactElement } from 'react';
import type { PdfFact } from '../../services/pdf/pdfDocument';
import DetailRow from '../ui/DetailRow';
import RowGroup from '../ui/RowGroup';

type Props = { facts: readonly PdfFact[] };

/** One card of labelled values. Facts with an empty value are left out. */
export default function FactGroup({ facts }: Props): ReactElement {
  return (
    <RowGroup>
      {facts
        .filter((fact) => fact.value)
        .map((fact) => (
          <DetailRow key={fact.label} {...fact} />
        ))}
    </RowGroup>
  );
}
