import type { RecordLink } from '@tonnebook/shared/records/base';
import type { Contract } from '@tonnebook/shared/records/contract';
import type { ReactElement } from 'react';
import { useSession } from '../../contexts/SessionContext';
import { useRecord } from '../../hooks/data/useRecord';
import { useContractBuyer } from '../../hooks/useContracts';
import type { DealDocumentContext } from '../../services/deals/contractDocument';
import { buildBuyerParty, buildSellerParty } from '../../services/pdf/parties';
import type { PdfDocument } from '../../services/pdf/pdfDocument';
import BuyerPdfScreen from './BuyerPdfScreen';

type Props = {
  contract: Contract;
  related: RecordLink;
  buildDocument(context: DealDocumentContext): PdfDocument;
};

/** Previews one of the documents of `contract`. */
export default function DealPdfScreen({ contract, related, buildDocument }: Props): ReactElement {
  const { tenant } = useSession();
  const trader = useRecord('members', contract.traderId).data;
  const buyer = useContractBuyer(contract);
  const document = buildDocument({
    contract,
    seller: buildSellerParty(tenant, trader),
    buyer: buildBuyerParty(buyer),
  });
  return <BuyerPdfScreen document={document} buyer={buyer} related={related} />;
}
