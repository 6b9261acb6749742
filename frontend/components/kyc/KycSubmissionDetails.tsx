import { formatDocumentSummary } from '@tonnebook/shared/portal/kyc';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKycSubmission } from '../../hooks/useKyc';
import { PDF_MIME_TYPE } from '../../services/files';
import DetailRow from '../ui/DetailRow';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';
import RowGroup from '../ui/RowGroup';
import SectionTitle from '../ui/SectionTitle';
import KycQueryView from './KycQueryView';

const FIELD_NAMES = ['registrationNumber', 'taxId', 'address', 'bankName'] as const;

type Props = { customerId: string };

export default function KycSubmissionDetails({ customerId }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <KycQueryView query={useKycSubmission(customerId)}>
      {({ details, documents }) => (
        <>
          <SectionTitle title={t('portal.kyc.review.details')} />
          <RowGroup>
            {FIELD_NAMES.map((fieldName) => (
              <DetailRow
                key={fieldName}
                label={t(`portal.kyc.fields.${fieldName}`)}
                value={details[fieldName]}
              />
            ))}
          </RowGroup>
          <SectionTitle title={t('portal.kyc.review.documents')} />
          <RowGroup>
            {documents.map((document) => (
              <ListRow
                key={document.id}
                title={document.fileName}
                subtitle={formatDocumentSummary(document)}
                leading={
                  <IconCircle
                    icon={
                      document.mimeType === PDF_MIME_TYPE
                        ? 'document-text-outline'
                        : 'image-outline'
                    }
                    tone="info"
                  />
                }
                onPress={() => router.push(`/kyc/${customerId}/${document.id}`)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </KycQueryView>
  );
}
