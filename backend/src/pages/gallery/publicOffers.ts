import type { QueryFilter } from '@tonnebook/shared/query';
import type { MaterialOffer } from '@tonnebook/shared/records/offer';
import type { Tenant } from '@tonnebook/shared/records/team';
import { AppError } from '@tonnebook/shared/errors';
import { firestore } from '../../services/firebase';
import { buildGalleryUrl } from '../../services/gallery/galleryLinks';
import { RecordReader } from '../../services/recordReader';
import { decodeSnapshot } from '../../services/references';

const PAGE_SIZE = 12;
const MAX_LISTED_GRADES = 40;
const PUBLIC_FILTER: QueryFilter<'offers'> = ['isPublic', '==', true];

export interface Gallery {
  tenant: Tenant;
  url: string;
  records: RecordReader;
}

export interface OfferFilters {
  grade?: string;
  /** The `createdAt` of the last offer on the previous page. */
  before?: number;
}

interface OfferPage {
  offers: MaterialOffer[];
  nextFilters: OfferFilters | undefined;
}

/** Throws `not-found` for an unknown slug and for a company that is being deleted. */
export async function getGallery(gallerySlug: string): Promise<Gallery> {
  const query = firestore.collection('tenants').where('gallerySlug', '==', gallerySlug).limit(1);
  const [tenant] = (await query.get()).docs.map(decodeSnapshot<Tenant>);
  if (!tenant || tenant.deletionDueAt !== null) {
    throw new AppError('not-found', `No active company has gallerySlug ${gallerySlug}`);
  }
  return { tenant, url: buildGalleryUrl(gallerySlug), records: new RecordReader(tenant.id) };
}

export async function findPublicOffer(
  { records }: Gallery,
  offerSlug: string,
): Promise<MaterialOffer | undefined> {
  const [offer] = await records.listRecords(
    { collection: 'offers', filters: [['slug', '==', offerSlug]] },
    1,
  );
  return offer?.isPublic ? offer : undefined;
}

export async function listPublicOffers(
  { records }: Gallery,
  { grade, before }: OfferFilters,
): Promise<OfferPage> {
  const matches = await records.listRecords(
    {
      collection: 'offers',
      filters: [PUBLIC_FILTER, ['grade', '==', grade], ['createdAt', '<', before]],
      orderBy: [['createdAt', 'desc']],
    },
    PAGE_SIZE + 1,
  );
  const offers = matches.slice(0, PAGE_SIZE);
  return {
    // A newly published offer has no slug until its trigger has run.
    offers: offers.filter((offer) => offer.slug),
    nextFilters:
      matches.length > PAGE_SIZE ? { grade, before: offers.at(-1)?.createdAt } : undefined,
  };
}

/** Skips from each grade to the next, so it reads one document per grade, not one per offer. */
export async function listPublicGrades({ records }: Gallery): Promise<string[]> {
  const grades: string[] = [];
  while (grades.length < MAX_LISTED_GRADES) {
    const [offer] = await records.listRecords(
      {
        collection: 'offers',
        filters: [PUBLIC_FILTER, ['grade', '>', grades.at(-1)]],
        orderBy: [['grade', 'asc']],
      },
      1,
    );
    if (!offer) break;
    grades.push(offer.grade);
  }
  return grades;
}
