import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useKycDocument } from '../../hooks/useKyc';
import StackScreen from '../layout/StackScreen';
import Column from '../ui/Column';
import KycDocumentViewer from './KycDocumentViewer';
import KycQueryView from './KycQueryView';

type Props = { customerId: string; documentId: string };

export default function KycDocumentDetail({ customerId, documentId }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useKycDocument(customerId, documentId);
  return (
    <StackScreen title={query.data?.fileName ?? t('portal.kyc.document.title')} hasOwnList>
      <Column gap="md" isFlexible style={styles.content}>
        <KycQueryView query={query}>
          {(document) => <KycDocumentViewer document={document} />}
        </KycQueryView>
      </Column>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.lg, paddingTop: 0 } });
