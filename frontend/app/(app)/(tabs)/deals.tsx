import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import ContractsSegment from '../../../components/contracts/ContractsSegment';
import type { DealsSegment } from '../../../components/deals/DealsScreen';
import QuotationsSegment from '../../../components/quotations/QuotationsSegment';
import ReceivablesSegment from '../../../components/receivables/ReceivablesSegment';
import ShipmentsSegment from '../../../components/shipments/ShipmentsSegment';

export default function DealsTabScreen(): ReactElement {
  const { segment } = useLocalSearchParams<{ segment?: DealsSegment }>();
  if (segment === 'quotations') return <QuotationsSegment />;
  if (segment === 'shipments') return <ShipmentsSegment />;
  if (segment === 'receivables') return <ReceivablesSegment />;
  return <ContractsSegment />;
}
