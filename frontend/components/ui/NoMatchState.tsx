import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';

type Props = { searchText?: string; onClear(): void };

export default function NoMatchState({ searchText, onClear }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={
        searchText
          ? t('common.noMatch.searchTitle', { searchText })
          : t('common.noMatch.filterTitle')
      }
      message={t('common.noMatch.message')}
      action={{ label: t('common.noMatch.clear'), onPress: onClear }}
    />
  );
}
