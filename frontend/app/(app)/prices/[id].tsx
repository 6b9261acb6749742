import { METALS } from '@tonnebook/shared/reference/metals';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import QueryView from '../../../components/data/QueryView';
import NotFoundState from '../../../components/layout/NotFoundState';
import StackScreen from '../../../components/layout/StackScreen';
import UnlistedWrites from '../../../components/offline/UnlistedWrites';
import CalculatorButton from '../../../components/prices/CalculatorButton';
import MetalPriceDetail from '../../../components/prices/MetalPriceDetail';
import NoPricesState from '../../../components/prices/NoPricesState';
import Skeleton from '../../../components/ui/Skeleton';
import { usePriceQuotes } from '../../../hooks/usePrices';

export default function MetalPriceScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const metal = METALS.find((candidate) => candidate === id);
  const quotes = usePriceQuotes();
  return (
    <StackScreen
      title={t(metal ? `common.metal.${metal}` : 'prices.title')}
      headerActions={metal && <CalculatorButton metal={metal} />}
    >
      <UnlistedWrites collection="priceEntries" listedRecords={[]} />
      {metal ? (
        <QueryView query={quotes} skeleton={<Skeleton shape="detail" />}>
          {({ [metal]: quote }) => (quote ? <MetalPriceDetail quote={quote} /> : <NoPricesState />)}
        </QueryView>
      ) : (
        <NotFoundState />
      )}
    </StackScreen>
  );
}
