import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../utils/navigation';
import EmptyState from '../ui/EmptyState';

export default function NotFoundState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="help-outline"
      tone="neutral"
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
      action={{ label: t('common.goBack'), onPress: goBack }}
    />
  );
}
