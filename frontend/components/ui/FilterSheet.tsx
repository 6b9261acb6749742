import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import Sheet from './Sheet';

type Props = {
  closeLabel: string;
  hasActiveFilters: boolean;
  onClear(): void;
  onClose(): void;
  children: ReactNode;
};

/** The filters of a list. Each input in `children` applies at once. */
export default function FilterSheet({
  closeLabel,
  hasActiveFilters,
  onClear,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('common.filters')} onClose={onClose}>
      {children}
      <Button label={closeLabel} onPress={onClose} />
      <Button
        label={t('common.noMatch.clear')}
        variant="text"
        isCompact
        isDisabled={!hasActiveFilters}
        onPress={onClear}
      />
    </Sheet>
  );
}
