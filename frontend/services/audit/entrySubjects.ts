import { formatMonth } from '@tonnebook/shared/format';
import type { AuditEntry } from '@tonnebook/shared/records/audit';
import { LINKED_COLLECTIONS } from '@tonnebook/shared/records/crm';
import type { Role } from '@tonnebook/shared/roles';
import { MORE_MENU } from '../../constants/moreMenu';
import { i18n } from '../i18n';
import type { AuditedCollection } from './auditedFields';
import type { AuditContext } from './fieldChanges';
import { formatEnum } from './valueFormatters';

type PathResolver = (entry: AuditEntry) => string | undefined;

const getDetailPath: PathResolver = ({ action, entity, entityId }) =>
  action === 'delete' ? undefined : `/${entity}/${entityId}`;
const getReceivablePath: PathResolver = ({ subject }) => `/receivables/${subject.receivableId}`;
const getMetalPath: PathResolver = ({ subject }) => `/prices/${subject.metal}`;
const getLinkedPath: PathResolver = ({ subject: { linkedType, linkedId } }) =>
  linkedType && `/${LINKED_COLLECTIONS[linkedType]}/${linkedId}`;

/** The screen that shows each kind of record, in the order of the record type filter. */
const SCREEN_PATHS: Record<AuditedCollection, string | PathResolver> = {
  leads: getDetailPath,
  customers: getDetailPath,
  notes: getLinkedPath,
  tasks: getDetailPath,
  offers: getDetailPath,
  quotations: getDetailPath,
  contracts: getDetailPath,
  shipments: getDetailPath,
  receivables: getDetailPath,
  payments: getReceivablePath,
  creditNotes: getReceivablePath,
  priceEntries: getMetalPath,
  priceQuotes: getMetalPath,
  exchangeRates: '/exchange-rates',
  grades: '/grades',
  commissionPolicies: ({ subject }) => `/commission-policies/${subject.traderId}`,
  commissionMonths: '/commission',
  commissionLines: '/commission',
  commissionPayouts: '/commission',
  scoreWeights: '/scoring-weights',
  members: ({ entityId }) => `/users/${entityId}`,
  invitations: '/users',
  tenants: '/branding',
};

export const AUDITED_COLLECTIONS = Object.keys(SCREEN_PATHS) as AuditedCollection[];

function isAuditedCollection(entity: string): entity is AuditedCollection {
  return Object.hasOwn(SCREEN_PATHS, entity);
}

/** A newer backend can audit a collection that this version of the app does not know. */
export function getRecordTypeName(entity: string): string {
  return i18n.t(isAuditedCollection(entity) ? `team.audit.type.${entity}` : 'team.audit.record');
}

/** Names the audited record, such as `SC-0012 · Shipment 2` or `Omar Haddad · March 2027`. */
export function getRecordName(
  { entity, entityLabel, subject }: AuditEntry,
  { getMemberName }: AuditContext,
): string {
  if (entity === 'shipments')
    return `${entityLabel} · ${i18n.t('shipments.numbered', { sequenceNumber: subject.sequenceNumber })}`;
  if (entityLabel) return entityLabel;
  return [
    subject.traderId && getMemberName(subject.traderId),
    subject.metal && formatEnum(subject.metal),
    subject.month && formatMonth(subject.month),
    subject.fromCurrency && `${subject.fromCurrency}/${subject.toCurrency}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns `undefined` when the record was deleted, or when `role` cannot open its screen. */
export function findRecordPath(entry: AuditEntry, role: Role): string | undefined {
  if (!isAuditedCollection(entry.entity)) return undefined;
  const screenPath = SCREEN_PATHS[entry.entity];
  const path = typeof screenPath === 'string' ? screenPath : screenPath(entry);
  const isForbidden = MORE_MENU.flatMap(({ items }) => items).some(
    ({ href, roles }) => roles && !roles.includes(role) && path?.startsWith(href),
  );
  return isForbidden ? undefined : path;
}
