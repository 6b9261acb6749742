import { formatDocumentSummary } from '@tonnebook/shared/portal/kyc';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useKycSubmission } from '../../hooks/useKyc';
import { PDF_MIME_TYPE } from '../../services/files';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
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
              <Column key={fieldName} style={styles.field}>
                <AppText variant="caption" color="muted">
                  {t(`portal.kyc.fields.${fieldName}`)}
                </AppText>
                <AppText variant="bodyStrong" selectable>
                  {details[fieldName]}
                </AppText>
              </Column>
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

const styles = StyleSheet.create({ field: { paddingVertical: SPACING.md } });
