import { buildNewOffer, buildOfferPatch, type OfferInput } from '@tonnebook/shared/portal/offers';
import type { QueryDefinition } from '@tonnebook/shared/query';
import type { MaterialOffer } from '@tonnebook/shared/records/offer';
import { useTranslation } from 'react-i18next';
import { useSession } from '../contexts/SessionContext';
import {
  buildCommandWrite,
  buildOwnerCreate,
  buildOwnerUpdate,
  type WriteRequest,
  type WriteTarget,
} from '../services/writeQueue/writeRequests';
import type { QueryState } from './data/queryState';
import { useCommandQuery } from './data/useCommandQuery';
import { useQueuedWrites } from './data/useQueuedWrites';

export function buildOffersQuery(isPublic?: boolean): QueryDefinition<'offers'> {
  return {
    collection: 'offers',
    filters: [['isPublic', '==', isPublic]],
    orderBy: [['createdAt', 'desc']],
  };
}

/** The URL of the offer's public page. It is cached, so sharing works offline. */
export function useOfferLink({ id, isPublic }: MaterialOffer): QueryState<{ url: string }> {
  const unsentCreates = useQueuedWrites((writes) =>
    writes.filter((write) => write.recordId === id && write.payload.type === 'create'),
  );
  return useCommandQuery(
    'getOfferLink',
    { offerId: id },
    { isEnabled: isPublic && unsentCreates.length === 0 },
  );
}

interface OfferWrites {
  buildCreateWrite(recordId: string, input: OfferInput): WriteRequest;
  buildUpdateWrite(
    offer: MaterialOffer,
    changes: Partial<OfferInput>,
    version: number,
  ): WriteRequest;
  buildDeleteWrite(offer: MaterialOffer): WriteRequest;
}

export function useOfferWrites(): OfferWrites {
  const { t } = useTranslation();
  const { member } = useSession();

  function buildTarget(
    writeType: 'create' | 'update' | 'delete',
    { id, title }: Pick<MaterialOffer, 'id' | 'title'>,
  ): WriteTarget<'offers'> {
    return {
      collection: 'offers',
      recordId: id,
      label: t(`portal.offer.writeLabel.${writeType}`, { title }),
    };
  }

  return {
    buildCreateWrite: (id, input) => ({
      ...buildOwnerCreate(buildTarget('create', { ...input, id }), buildNewOffer(input, member.id)),
      files: { kind: 'offerPhoto', previousUrls: [] },
    }),

    buildUpdateWrite(offer, changes, version) {
      const target = buildTarget('update', offer);
      const request =
        offer.ownerId === member.id
          ? buildOwnerUpdate(target, buildOfferPatch(offer, changes))
          : buildCommandWrite(target, 'updateOffer', { offerId: offer.id, version, changes });
      return changes.photos
        ? { ...request, files: { kind: 'offerPhoto', previousUrls: offer.photos } }
        : request;
    },

    buildDeleteWrite: (offer) =>
      buildCommandWrite(buildTarget('delete', offer), 'deleteOffer', { offerId: offer.id }),
  };
}
