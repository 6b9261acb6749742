import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RecordList from '../../../components/data/RecordList';
import StackScreen from '../../../components/layout/StackScreen';
import OfferRow from '../../../components/offers/OfferRow';
import ShareGalleryButton from '../../../components/offers/ShareGalleryButton';
import Button from '../../../components/ui/Button';
import EmptyState from '../../../components/ui/EmptyState';
import PillGroup from '../../../components/ui/PillGroup';
import { useRecords } from '../../../hooks/data/useRecords';
import { useListFilters } from '../../../hooks/useListFilters';
import { buildOffersQuery } from '../../../hooks/useOffers';

export default function OffersScreen(): ReactElement {
  const { t } = useTranslation();
  const filters = useListFilters<'public' | 'private'>();
  const offers = useRecords(buildOffersQuery(filters.status && filters.status === 'public'));
  const addAction = { label: t('portal.gallery.add'), onPress: () => router.push('/offers/new') };
  const isEmpty = offers.data?.length === 0 && !filters.isActive;

  return (
    <StackScreen
      title={t('portal.gallery.title')}
      headerActions={<ShareGalleryButton />}
      toolbar={
        !isEmpty && (
          <PillGroup
            options={[
              { value: 'all', label: t('common.all') },
              { value: 'public', label: t('portal.offer.visibility.public') },
              { value: 'private', label: t('portal.offer.visibility.private') },
            ]}
            value={filters.status ?? 'all'}
            onChange={(value) => filters.setStatus(value === 'all' ? undefined : value)}
          />
        )
      }
      footer={!isEmpty && <Button {...addAction} icon="add" />}
      hasOwnList
    >
      <RecordList
        list={offers}
        filters={filters}
        shape="cards"
        renderRow={(offer) => <OfferRow offer={offer} />}
        emptyState={
          <EmptyState
            icon="images-outline"
            tone="copper"
            title={t('portal.gallery.empty.title')}
            message={t('portal.gallery.empty.message')}
            action={addAction}
          />
        }
      />
    </StackScreen>
  );
}
