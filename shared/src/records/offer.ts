import type { CurrencyCode, Decimal } from '../values';
import type { RecordBase } from './base';

export interface MaterialOffer extends RecordBase {
  ownerId: string;
  title: string;
  description: string;
  grade: string;
  tonnes: Decimal;
  port: string;
  /** An Incoterms code, or the empty string. */
  incoterm: string;
  price: Decimal | null;
  currency: CurrencyCode;
  /** `MediaStore` URLs. The first is the cover. */
  photos: string[];
  /** The international number that buyers can call or message, or the empty string. */
  contactPhone: string;
  isPublic: boolean;
  /** Server-only. It is assigned once, so a shared link survives a change of title. */
  slug: string | null;
}
