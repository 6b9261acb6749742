import { METALS } from '@tonnebook/shared/reference/metals';
import type { ReactElement } from 'react';
import type { PriceQuotesByMetal } from '../../hooks/usePrices';
import RowGroup from '../ui/RowGroup';
import FeaturedPriceCard from './FeaturedPriceCard';
import NoPricesState from './NoPricesState';
import PriceRow from './PriceRow';

type Props = { quotes: PriceQuotesByMetal };

export default function PricePanel({ quotes }: Props): ReactElement {
  const featuredQuote = METALS.map((metal) => quotes[metal]).find(Boolean);
  if (!featuredQuote) return <NoPricesState />;
  return (
    <>
      <FeaturedPriceCard quote={featuredQuote} />
      <RowGroup>
        {METALS.filter((metal) => metal !== featuredQuote.metal).map((metal) => (
          <PriceRow key={metal} metal={metal} quote={quotes[metal]} />
        ))}
      </RowGroup>
    </>
  );
}
