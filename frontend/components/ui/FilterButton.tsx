import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from './IconButton';

type Props = { hasActiveFilters: boolean; onPress(): void };

export default function FilterButton({ hasActiveFilters, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="options-outline"
      label={t(hasActiveFilters ? 'common.activeFilters' : 'common.filters')}
      hasIndicator={hasActiveFilters}
      onPress={onPress}
    />
  );
}
