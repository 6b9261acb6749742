import type { KycDocument } from '@tonnebook/shared/records/kyc';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { useAction } from '../../hooks/useAction';
import { PDF_MIME_TYPE } from '../../services/files';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';

type Props = { document: KycDocument };

/** Shows a document from its signed URL without writing it to a cache. */
export default function KycDocumentViewer({ document }: Props): ReactElement {
  const { t } = useTranslation();
  const source = { uri: document.url };
  const openAction = useAction(() => Linking.openURL(document.url));

  if (document.mimeType !== PDF_MIME_TYPE) {
    return (
      <>
        <Image
          source={source}
          accessibilityLabel={document.fileName}
          cachePolicy="none"
          contentFit="contain"
          style={styles.content}
        />
        <Button
          label={t('portal.kyc.document.openImage')}
          icon="expand-outline"
          variant="secondary"
          onPress={openAction.run}
        />
      </>
    );
  }
  // Only WebKit renders a PDF inside a web view.
  if (Platform.OS === 'ios') {
    return (
      <WebView
        source={source}
        aria-label={document.fileName}
        incognito
        startInLoadingState
        style={styles.content}
      />
    );
  }
  return (
    <EmptyState
      icon="document-text-outline"
      tone="info"
      title={t('portal.kyc.document.pdfTitle')}
      message={t('portal.kyc.document.pdfMessage')}
      action={{ label: t('portal.kyc.document.openPdf'), onPress: openAction.run }}
    />
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
