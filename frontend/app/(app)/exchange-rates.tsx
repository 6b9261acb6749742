import { isAdmin } from '@tonnebook/shared/permissions';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RecordList from '../../components/data/RecordList';
import ExchangeRateRow from '../../components/exchangeRates/ExchangeRateRow';
import ExchangeRateSheet from '../../components/exchangeRates/ExchangeRateSheet';
import PairFilter from '../../components/exchangeRates/PairFilter';
import StackScreen from '../../components/layout/StackScreen';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import Row from '../../components/ui/Row';
import { useSession } from '../../contexts/SessionContext';
import { useExchangeRateTable } from '../../hooks/useExchangeRates';
import { useEditedDraftKey } from '../../hooks/useSheetState';

const DRAFT_KEY_PREFIX = 'exchangeRate:';
const NEW_RATE_ID = 'new';

export default function ExchangeRatesScreen(): ReactElement {
  const { t } = useTranslation();
  const { member, tenant } = useSession();
  const canEdit = isAdmin(member);
  const [pair, setPair] = useState('');
  const [editedId, setEditedId] = useState(useEditedDraftKey()?.replace(DRAFT_KEY_PREFIX, ''));
  const rates = useExchangeRateTable(pair);
  const editedRate = rates.data?.find(({ id }) => id === editedId);

  const footer = (
    <Row gap="md">
      <Button
        label={t('prices.rates.import')}
        variant="secondary"
        onPress={() => router.push('/import/rates')}
      />
      <Button
        label={t('prices.rates.add')}
        icon="add"
        isFlexible
        onPress={() => setEditedId(NEW_RATE_ID)}
      />
    </Row>
  );
  return (
    <StackScreen
      title={t('prices.rates.title')}
      hasOwnList
      toolbar={<PairFilter pair={pair} onChange={setPair} />}
      footer={canEdit && footer}
    >
      <RecordList
        list={rates}
        header={
          Boolean(rates.data?.length) && (
            <AppText variant="caption" color="muted">
              {t('prices.rates.explanation')}
            </AppText>
          )
        }
        renderRow={(rate) => (
          <ExchangeRateRow exchangeRate={rate} onEdit={canEdit ? setEditedId : undefined} />
        )}
        emptyState={
          <EmptyState
            icon="swap-horizontal-outline"
            title={t('prices.rates.empty.title')}
            message={t(`prices.rates.empty.${canEdit ? 'adminMessage' : 'memberMessage'}`, {
              baseCurrency: tenant.baseCurrency,
            })}
          />
        }
      />
      {(editedRate !== undefined || editedId === NEW_RATE_ID) && (
        <ExchangeRateSheet
          storedRate={editedRate}
          draftKey={`${DRAFT_KEY_PREFIX}${editedId}`}
          onClose={() => setEditedId(undefined)}
        />
      )}
    </StackScreen>
  );
}
