import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormStatus } from '../../hooks/forms/useAppForm';
import Notice from '../ui/Notice';

type Props = { form: FormStatus };

export default function DraftNotice({ form }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!form.discardRestoredDraft) return null;
  return (
    <Notice
      tone="info"
      icon="document-text-outline"
      message={t('offline.draftRestored')}
      action={{ label: t('offline.discardDraft'), onPress: form.discardRestoredDraft }}
    />
  );
}
