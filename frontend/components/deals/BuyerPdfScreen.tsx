import type { RecordLink } from '@tonnebook/shared/records/base';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import type { ContractBuyer } from '../../hooks/useContracts';
import type { PdfDocument } from '../../services/pdf/pdfDocument';
import PdfPreviewScreen from '../files/PdfPreviewScreen';
import Notice from '../ui/Notice';

type Props = { document: PdfDocument; buyer: ContractBuyer; related: RecordLink };

/** Previews a document for `buyer`, with a covering email that is ready to send. */
export default function BuyerPdfScreen({ document, buyer, related }: Props): ReactElement {
  const { t } = useTranslation();
  const { tenant, member } = useSession();
  const { title, reference, sections } = document;
  const lacksBankDetails =
    !tenant.bankDetails && sections.some((section) => section && section.type === 'bankDetails');
  return (
    <PdfPreviewScreen
      document={document}
      notices={lacksBankDetails && <Notice message={t('billing.pdf.noBankDetails')} />}
      email={{
        related,
        to: buyer.email,
        subject: t('contracts.pdf.emailSubject', { title, reference, companyName: tenant.name }),
        body: t('contracts.pdf.emailBody', {
          title,
          reference,
          recipientName: buyer.contactName || buyer.company,
          senderName: member.name,
        }),
      }}
    />
  );
}
