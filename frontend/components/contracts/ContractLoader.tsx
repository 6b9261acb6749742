import type { Contract } from '@tonnebook/shared/records/contract';
import type { ReactElement } from 'react';
import { useRecord } from '../../hooks/data/useRecord';
import RecordScreen from '../data/RecordScreen';

type Props = { contractId: string; title: string; children(contract: Contract): ReactElement };

/** A `RecordScreen` for the contract of a shipment, receivable or credit note. */
export default function ContractLoader({ contractId, ...screenProps }: Props): ReactElement {
  return <RecordScreen {...screenProps} query={useRecord('contracts', contractId)} />;
}
