import type { Instant } from '../values';

/** The `updatedBy` of a write made by a scheduled job or a trigger. */
export const SYSTEM_ACTOR_ID = 'system';
/** The `updatedBy` of a write made by a buyer on a public page. */
export const PORTAL_ACTOR_ID = 'portal';

export interface RecordBase {
  /** The document id. It is not stored as a field. */
  id: string;
  tenantId: string;
  createdAt: Instant;
  updatedAt: Instant;
  updatedBy: string;
  /** Starts at 1 and increases with every write. */
  version: number;
}

export interface Searchable {
  /** Built by `buildSearchTokens`. The app drops this field when it reads a record. */
  searchTokens?: string[];
}

export type RecordFields<Stored extends RecordBase> = Omit<Stored, keyof RecordBase>;

/** A reference to a record that has a detail screen, whose route is `/{collection}/{id}`. */
export interface RecordLink {
  collection:
    | 'leads'
    | 'customers'
    | 'tasks'
    | 'offers'
    | 'quotations'
    | 'contracts'
    | 'shipments'
    | 'receivables';
  id: string;
}
