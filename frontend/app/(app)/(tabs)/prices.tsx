import { isAdmin } from '@tonnebook/shared/permissions';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import QueryView from '../../../components/data/QueryView';
import TabScreen from '../../../components/layout/TabScreen';
import UnlistedWrites from '../../../components/offline/UnlistedWrites';
import CalculatorButton from '../../../components/prices/CalculatorButton';
import OldPriceNotice from '../../../components/prices/OldPriceNotice';
import { formatAsOf } from '../../../components/prices/priceDisplay';
import PricePanel from '../../../components/prices/PricePanel';
import IconButton from '../../../components/ui/IconButton';
import IconCircle from '../../../components/ui/IconCircle';
import ListRow from '../../../components/ui/ListRow';
import RowGroup from '../../../components/ui/RowGroup';
import Skeleton from '../../../components/ui/Skeleton';
import { useSession } from '../../../contexts/SessionContext';
import { usePriceQuotes } from '../../../hooks/usePrices';

export default function PricesScreen(): ReactElement {
  const { t } = useTranslation();
  const { member, tenant } = useSession();
  const quotes = usePriceQuotes();
  const [latestQuote] = Object.values(quotes.data ?? {}).sort(
    (first, second) => second.asOf - first.asOf,
  );
  return (
    <TabScreen
      title={t('prices.title')}
      subtitle={
        latestQuote
          ? t('prices.subtitleAsOf', { time: formatAsOf(latestQuote, tenant.timeZone) })
          : t('prices.subtitle')
      }
      headerActions={
        <>
          <CalculatorButton />
          {isAdmin(member) && (
            <IconButton
              icon="add"
              variant="primary"
              label={t('prices.enter')}
              onPress={() => router.push('/prices/enter')}
            />
          )}
        </>
      }
    >
      <UnlistedWrites collection="priceEntries" listedRecords={[]} />
      {latestQuote && <OldPriceNotice priceDate={latestQuote.priceDate} />}
      <QueryView query={quotes} skeleton={<Skeleton shape="detail" rowCount={5} />}>
        {(quotesByMetal) => <PricePanel quotes={quotesByMetal} />}
      </QueryView>
      <RowGroup>
        {isAdmin(member) && (
          <ListRow
            leading={<IconCircle icon="cloud-upload-outline" tone="violet" />}
            title={t('prices.importHistory')}
            subtitle={t('prices.importHistoryHint')}
            onPress={() => router.push('/import/prices')}
          />
        )}
        <ListRow
          leading={<IconCircle icon="swap-horizontal-outline" tone="info" />}
          title={t('prices.rates.title')}
          subtitle={t('prices.rates.hint')}
          onPress={() => router.push('/exchange-rates')}
        />
      </RowGroup>
    </TabScreen>
  );
}
