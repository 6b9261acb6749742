import type { CurrencyCode } from '@tonnebook/shared/values';
import { useState, type ReactElement, type ReactNode } from 'react';
import PillGroup from '../ui/PillGroup';

type Props<Item> = { items: readonly Item[]; children(item: Item): ReactNode };

/** Shows one currency's item at a time, with pills to switch when there are several. */
export default function CurrencySwitch<Item extends { currency: CurrencyCode }>({
  items,
  children,
}: Props<Item>): ReactElement | null {
  const [selectedCurrency, setSelectedCurrency] = useState<CurrencyCode>();
  const selectedItem = items.find(({ currency }) => currency === selectedCurrency) ?? items[0];
  if (!selectedItem) return null;
  return (
    <>
      {items.length > 1 && (
        <PillGroup
          options={items.map(({ currency }) => ({ value: currency, label: currency }))}
          value={selectedItem.currency}
          onChange={setSelectedCurrency}
        />
      )}
      {children(selectedItem)}
    </>
  );
}
