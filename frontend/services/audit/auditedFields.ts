import type { CollectionName, RecordTypes } from '@tonnebook/shared/collections';
import type { RecordBase } from '@tonnebook/shared/records/base';

export type AuditedCollection = Exclude<
  CollectionName,
  'activities' | 'auditEntries' | 'emailLogs' | 'notifications'
>;

/** The names of the scalar and array fields of `Fields` and of its nested objects. */
type LeafFieldName<Fields> = Fields extends unknown
  ? {
      [Name in keyof Fields]-?: NonNullable<Fields[Name]> extends
        string | number | boolean | unknown[]
        ? Name
        : LeafFieldName<NonNullable<Fields[Name]>>;
    }[keyof Fields]
  : never;

/** Record ids, derived copies and job state, which the audit log stores and does not show. */
type InternalFieldName =
  | keyof RecordBase
  | 'allocatedTonnes'
  | 'arrivalSortKey'
  | 'asOf'
  | 'balanceCents'
  | 'baseValueCents'
  | 'contractId'
  | 'customerId'
  | 'expiryNoticeAt'
  | 'gallerySlug'
  | 'hasBeenInvoiced'
  | 'hasUnappliedAmount'
  | 'isReminderPending'
  | 'lastShipmentNumber'
  | 'leadId'
  | 'linkedId'
  | 'linkedType'
  | 'overdueCheckAt'
  | 'pair'
  | 'proformaId'
  | 'quotationId'
  | 'receivableId'
  | 'recentPoints'
  | 'searchKey'
  | 'searchTokens'
  | 'shipmentId'
  | 'slug';

/** The arrays that give one row per element. */
export type ListFieldName = 'allocations' | 'containerRows' | 'lines' | 'points';

/** A new record field fails the type check until it has a label and a formatter, or is internal. */
export type ScalarFieldName = Exclude<
  LeafFieldName<RecordTypes[AuditedCollection]>,
  InternalFieldName | ListFieldName
>;
