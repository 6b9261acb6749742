import type { RecordLink } from '@tonnebook/shared/records/base';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { getEmailDraftKey } from '../../hooks/useEmails';
import { useLetterhead } from '../../hooks/useFiles';
import { useSheetState } from '../../hooks/useSheetState';
import type { PdfDocument } from '../../services/pdf/pdfDocument';
import { renderPdf } from '../../services/pdf/renderPdf';
import EmailComposerSheet from '../email/EmailComposerSheet';
import StackScreen from '../layout/StackScreen';
import IconButton from '../ui/IconButton';
import Skeleton from '../ui/Skeleton';
import FileButtons from './FileButtons';

type Props = {
  document: PdfDocument;
  /** The prefilled message that the PDF is attached to. Without it, the screen offers no email. */
  email?: { to: string; subject: string; body: string; related: RecordLink };
  /** Notices above the pages. */
  notices?: ReactNode;
  onSaved?(): unknown;
  /** Runs when the share menu has closed, whether or not the user sent the file. */
  onShared?(): unknown;
  onEmailed?(): unknown;
};

/** A whole screen that shows `document` on the company's letterhead, to save, share or email. */
export default function PdfPreviewScreen({
  document,
  email,
  notices,
  onSaved,
  onShared,
  onEmailed,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { PdfView, createPdf } = useServices().files;
  const letterhead = useLetterhead();
  const emailSheet = useSheetState(email && getEmailDraftKey(email.related));
  if (!letterhead) {
    return (
      <StackScreen title={document.reference}>
        <Skeleton shape="detail" />
      </StackScreen>
    );
  }

  const source = renderPdf(document, letterhead);
  const { fileName } = source;
  return (
    <StackScreen
      title={document.reference}
      headerActions={
        email && (
          <IconButton icon="mail-outline" label={t('files.email')} onPress={emailSheet.open} />
        )
      }
      toolbar={notices}
      footer={<FileButtons isPdf createFile={() => source} onSaved={onSaved} onShared={onShared} />}
      hasOwnList
    >
      <PdfView html={source.html} accessibilityLabel={t('files.preview', { title: fileName })} />
      {email && emailSheet.isOpen && (
        <EmailComposerSheet
          related={email.related}
          defaults={{ to: email.to, subject: email.subject, body: email.body }}
          attachment={{ fileName, createFile: () => createPdf(source) }}
          onSent={onEmailed}
          onClose={emailSheet.close}
        />
      )}
    </StackScreen>
  );
}
