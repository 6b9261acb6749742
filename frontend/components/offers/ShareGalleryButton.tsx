import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useCommandQuery } from '../../hooks/data/useCommandQuery';
import { useSheetState } from '../../hooks/useSheetState';
import { openMailApp } from '../../services/linkSharing';
import PublicLinkSheet from '../sharing/PublicLinkSheet';
import IconButton from '../ui/IconButton';

export default function ShareGalleryButton(): ReactElement {
  const { t } = useTranslation();
  const shareSheet = useSheetState();
  const link = useCommandQuery('getGalleryLink', {}, { isEnabled: shareSheet.isOpen });
  const subject = t('portal.gallery.subject', { company: useSession().tenant.name });
  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('portal.gallery.share')}
        onPress={shareSheet.open}
      />
      {shareSheet.isOpen && (
        <PublicLinkSheet
          title={t('portal.gallery.share')}
          subject={subject}
          link={link}
          buildMessage={(url) => `${subject}\n${url}`}
          onEmail={(message) => openMailApp(subject, message)}
          onClose={shareSheet.close}
        />
      )}
    </>
  );
}
