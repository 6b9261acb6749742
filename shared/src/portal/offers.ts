import * as z from 'zod';
import { pickChangedFields } from '../changedFields';
import {
  buildOptionalSchema,
  buildOptionalTextSchema,
  buildRequiredTextSchema,
  currencySchema,
  optionalPhoneSchema,
  positiveAmountSchema,
  tonnesSchema,
} from '../fieldSchemas';
import { formatMoney, formatTonnes } from '../format';
import type { RecordFields } from '../records/base';
import type { MaterialOffer } from '../records/offer';
import { formatDeliveryTerms, isIncoterm } from '../reference/incoterms';

export const MAX_OFFER_PHOTOS = 10;

export const offerInputSchema = z.object({
  title: buildRequiredTextSchema(120),
  description: buildOptionalTextSchema(2000),
  grade: buildRequiredTextSchema(60),
  tonnes: tonnesSchema,
  port: buildRequiredTextSchema(80),
  incoterm: z
    .string()
    .refine((code): boolean => code === '' || isIncoterm(code), 'validation.invalid'),
  /** The empty string means "on request". */
  price: buildOptionalSchema(positiveAmountSchema),
  currency: currencySchema,
  /** Stored URLs, and the local URIs of photos that are not uploaded yet. */
  photos: z.array(z.string()).max(MAX_OFFER_PHOTOS),
  contactPhone: optionalPhoneSchema.regex(/^(\(?\+|$)/, 'portal.offer.validation.countryCode'),
  isPublic: z.boolean(),
});

export type OfferInput = z.infer<typeof offerInputSchema>;

/** An edit as the server receives it, when every photo is a stored URL. */
export const offerChangesSchema = offerInputSchema
  .extend({ photos: z.array(z.string().max(500)).max(MAX_OFFER_PHOTOS) })
  .partial();

export function buildNewOffer(input: OfferInput, ownerId: string): RecordFields<MaterialOffer> {
  return { ...input, price: input.price || null, ownerId, slug: null };
}

/** Returns the fields that `changes` alters in `offer`. */
export function buildOfferPatch(
  offer: MaterialOffer,
  { price, ...otherChanges }: Partial<OfferInput>,
): Partial<RecordFields<MaterialOffer>> {
  return pickChangedFields(offer, { ...otherChanges, price: price === '' ? null : price });
}

/** `'1250'` → `1,250 t` and `'24.38'` → `24.38 t` */
export function formatOfferTonnes({ tonnes }: Pick<MaterialOffer, 'tonnes'>): string {
  return formatTonnes(tonnes).replace(/\.?0{1,3} /, ' ');
}

/** Returns `USD 2,150.00/t`, or `undefined` when the price is on request. */
export function formatOfferPrice({
  price,
  currency,
}: Pick<MaterialOffer, 'price' | 'currency'>): string | undefined {
  return price ? `${formatMoney(price, currency)}/t` : undefined;
}

/** Returns `FOB Jebel Ali`, or the port alone without an incoterm. */
export function formatOfferPort({
  incoterm,
  port,
}: Pick<MaterialOffer, 'incoterm' | 'port'>): string {
  return formatDeliveryTerms(incoterm, port);
}
