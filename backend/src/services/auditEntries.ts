import { isDeepStrictEqual } from 'node:util';
import type { AuditEntry, AuditSubject } from '@tonnebook/shared/records/audit';
import type { RecordFields } from '@tonnebook/shared/records/base';

type Fields = Record<string, unknown>;

interface AuditedWrite extends Pick<AuditEntry, 'userId' | 'entity' | 'entityId'> {
  before: object | null;
  after: object | null;
}

const METADATA_FIELDS = [
  'id',
  'tenantId',
  'createdAt',
  'updatedAt',
  'updatedBy',
  'version',
  'searchKey',
  'searchTokens',
];
const LABEL_FIELDS = ['number', 'company', 'title', 'name', 'contractNumber', 'email', 'code'];
const SUBJECT_FIELDS: (keyof AuditSubject)[] = [
  'currency',
  'fromCurrency',
  'toCurrency',
  'metal',
  'month',
  'sequenceNumber',
  'traderId',
  'receivableId',
  'linkedType',
  'linkedId',
];

/** Returns the business fields of `record` that differ from those of `otherRecord`. */
function pickDifferingFields(record: object, otherRecord: object | null): Fields {
  const otherFields: Fields = { ...otherRecord };
  return Object.fromEntries(
    Object.entries(record).filter(
      ([fieldName, value]) =>
        !METADATA_FIELDS.includes(fieldName) && !isDeepStrictEqual(value, otherFields[fieldName]),
    ),
  );
}

function getAction({ before, after }: AuditedWrite): AuditEntry['action'] {
  if (!before) return 'create';
  return after ? 'update' : 'delete';
}

export function buildAuditFields(write: AuditedWrite): RecordFields<AuditEntry> {
  const { before, after } = write;
  const fields: Fields = { ...before, ...after };
  return {
    ...write,
    action: getAction(write),
    entityLabel: String(LABEL_FIELDS.map((fieldName) => fields[fieldName]).find(Boolean) ?? ''),
    subject: Object.fromEntries(
      SUBJECT_FIELDS.map((fieldName) => [fieldName, fields[fieldName]]).filter(
        ([, value]) => value,
      ),
    ),
    before: before && pickDifferingFields(before, after),
    after: after && pickDifferingFields(after, before),
  };
}
