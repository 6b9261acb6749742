import type { AuditEntry } from '@tonnebook/shared/records/audit';
import { i18n } from '../i18n';
import type { ListFieldName, ScalarFieldName } from './auditedFields';
import { FIELD_FORMATTERS } from './fieldFormatters';
import { LIST_FORMATTERS, type LabelledText } from './listFormatters';
import type { FormatContext } from './valueFormatters';

export type AuditContext = Omit<FormatContext, 'currency'>;

/** `before` and `after` are empty when the field had no value. */
export interface FieldChange {
  key: string;
  label: string;
  before: string;
  after: string;
}

interface FormattedField extends LabelledText {
  key: string;
  fieldName: string;
  /** Tells apart values with the same `text`, such as two logos. */
  identity: string;
}

const DISPLAY_ORDER = [...Object.keys(FIELD_FORMATTERS), ...Object.keys(LIST_FORMATTERS)];

function isScalarField(fieldName: string): fieldName is ScalarFieldName {
  return Object.hasOwn(FIELD_FORMATTERS, fieldName);
}

function isListField(fieldName: string): fieldName is ListFieldName {
  return Object.hasOwn(LIST_FORMATTERS, fieldName);
}

/** Flattens nested objects and lists, and drops empty values and fields without a formatter. */
function formatFields(fields: object, parentContext: FormatContext, path = ''): FormattedField[] {
  const context =
    'currency' in fields ? { ...parentContext, currency: String(fields.currency) } : parentContext;
  return Object.entries(fields).flatMap<FormattedField>(([fieldName, value]: [string, unknown]) => {
    const key = `${path}/${fieldName}`;
    if (value === null || value === '') return [];
    if (isListField(fieldName)) {
      return LIST_FORMATTERS[fieldName](value as never, context).map((row) => ({
        ...row,
        key: `${key}/${row.label}`,
        fieldName,
        identity: row.text,
      }));
    }
    if (isScalarField(fieldName)) {
      const label = i18n.t(`team.audit.field.${fieldName}`);
      const text = FIELD_FORMATTERS[fieldName](value as never, context);
      return text ? [{ key, fieldName, label, text, identity: JSON.stringify(value) }] : [];
    }
    const isNestedObject = typeof value === 'object' && !Array.isArray(value);
    return isNestedObject ? formatFields(value, context, key) : [];
  });
}

/** Returns what `entry` changed, in the user's words and in display order. */
export function listFieldChanges(entry: AuditEntry, auditContext: AuditContext): FieldChange[] {
  const context = {
    ...auditContext,
    currency: entry.subject.currency ?? auditContext.baseCurrency,
  };
  const indexFields = (fields: object | null): Map<string, FormattedField> =>
    new Map(formatFields(fields ?? {}, context).map((field) => [field.key, field]));
  const beforeFields = indexFields(entry.before);
  const afterFields = indexFields(entry.after);

  return [...new Map([...beforeFields, ...afterFields]).values()]
    .filter(({ key }) => beforeFields.get(key)?.identity !== afterFields.get(key)?.identity)
    .sort(
      (first, second) =>
        DISPLAY_ORDER.indexOf(first.fieldName) - DISPLAY_ORDER.indexOf(second.fieldName),
    )
    .map(({ key, label }) => {
      const before = beforeFields.get(key)?.text ?? '';
      const after = afterFields.get(key)?.text ?? '';
      return {
        key,
        label,
        before,
        after: after === before ? i18n.t('team.audit.replaced') : after,
      };
    });
}
