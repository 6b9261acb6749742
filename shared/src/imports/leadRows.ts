import { buildCompanyKey } from '../crm/duplicates';
import { leadInputSchema, type LeadInput } from '../crm/leads';
import type { ContactFields } from '../records/crm';
import type { CountryCode } from '../values';
import {
  parseEmailCells,
  parseGradeCells,
  parsePhoneCells,
  parseStatusText,
  splitCells,
  type ParsedField,
} from './leadCells';
import type { ImportOptions } from './options';
import type { ImportRow, ParsedRows } from './preview';
import {
  buildInvalidRow,
  buildIssue,
  buildReadyRow,
  parseTableRows,
  reviewReadyRows,
} from './rows';
import { getCellText, hasField, listCells, type Cell, type Table, type TableRow } from './table';

const NAME_FIELDS = ['company', 'contactName', 'firstName', 'lastName'] as const;
const DEFAULT_LOST_REASON = 'Imported as lost';

/** Supplied by the backend, whose country and phone data is too large for the app's bundle. */
export interface LeadLookups {
  gradeIndex: ReadonlyMap<string, string>;
  findCountry(name: string): CountryCode | undefined;
  /** Without `country`, it recognizes only numbers that have an international prefix. */
  parsePhone(
    text: string,
    country?: CountryCode,
  ): { number: string; country?: CountryCode } | undefined;
}

function readContactName(table: Table, row: TableRow): string {
  const fullName = getCellText(table, row, 'contactName');
  const lastName = getCellText(table, row, 'lastName');
  if (fullName && fullName.includes(lastName)) return fullName;
  return `${getCellText(table, row, 'firstName') || fullName} ${lastName}`.trim();
}

function listPhoneCells(table: Table, row: TableRow): Cell[] {
  return [...listCells(table, row, 'mobile'), ...listCells(table, row, 'phone')];
}

function readCountry(
  table: Table,
  row: TableRow,
  lookups: LeadLookups,
): ParsedField<CountryCode | undefined> {
  const countryText = getCellText(table, row, 'country');
  const namedCountry = lookups.findCountry(countryText);
  if (namedCountry) return { value: namedCountry, issues: [], unusedTexts: [] };
  const [phoneText = ''] = splitCells(listPhoneCells(table, row));
  const phoneCountry = lookups.parsePhone(phoneText)?.country;
  return {
    value: phoneCountry,
    issues: phoneCountry ? [buildIssue('country-from-phone')] : [],
    unusedTexts: countryText ? [countryText] : [],
  };
}

function parseLeadRow(
  table: Table,
  row: TableRow,
  lookups: LeadLookups,
  defaultCountry: CountryCode | undefined,
): ImportRow<LeadInput> {
  const company = getCellText(table, row, 'company');
  const contactName = readContactName(table, row);
  if (!company && !contactName) return buildInvalidRow(row, 'no-company-or-contact');
  const rowCountry = readCountry(table, row, lookups);
  const [unknownCountry] = rowCountry.unusedTexts;
  if (!rowCountry.value && unknownCountry)
    return buildInvalidRow(row, 'unknown-country', unknownCountry);
  const country = rowCountry.value ?? defaultCountry;
  if (!country) return buildInvalidRow(row, 'no-country');

  const email = parseEmailCells(listCells(table, row, 'email'));
  const phone = parsePhoneCells(
    listPhoneCells(table, row),
    (text) => lookups.parsePhone(text, country)?.number,
  );
  const grades = parseGradeCells(listCells(table, row, 'grades'), lookups.gradeIndex);
  const status = parseStatusText(getCellText(table, row, 'status'));
  const parsedFields = [rowCountry, email, phone, grades, status];
  const unusedTexts = parsedFields.flatMap((field) => field.unusedTexts);
  const lostReason = getCellText(table, row, 'lostReason') || DEFAULT_LOST_REASON;
  const input: LeadInput = {
    company: company || contactName,
    contactName,
    email: email.value,
    phone: phone.value,
    country,
    grades: grades.value,
    notes: [...listCells(table, row, 'notes'), ...unusedTexts].join('\n'),
    status: status.value,
    lostReason: status.value === 'Lost' ? lostReason : '',
  };

  // Every other rule of the schema has been applied above, so only a length can fail.
  const [fieldName] = leadInputSchema.safeParse(input).error?.issues[0]?.path ?? [];
  if (fieldName)
    return buildInvalidRow(row, 'text-too-long', String(Reflect.get(input, fieldName)));
  const issues = parsedFields.flatMap((field) => field.issues);
  if (!company) issues.unshift(buildIssue('contact-used-as-company'));
  return buildReadyRow(row, input, issues);
}

/** Two records that share one of these keys are the same buyer. */
export function listDuplicateKeys({ company, country, email }: ContactFields): string[] {
  const companyKey = `${country}|${buildCompanyKey(company) || company}`;
  return email ? [companyKey, email] : [companyKey];
}

function flagRepeatedLeads(rows: readonly ImportRow<LeadInput>[]): ImportRow<LeadInput>[] {
  const rowNumbersByKey = new Map<string, number>();
  return reviewReadyRows(rows, (lead, rowNumber) => {
    const keys = listDuplicateKeys(lead);
    const firstRowNumber = keys.map((key) => rowNumbersByKey.get(key)).find(Boolean);
    if (firstRowNumber)
      return { status: 'duplicate', issue: buildIssue('duplicate-of-row', firstRowNumber) };
    for (const key of keys) rowNumbersByKey.set(key, rowNumber);
    return undefined;
  });
}

export function parseLeadRows(
  table: Table,
  { defaultCountry }: ImportOptions,
  lookups: LeadLookups,
): ParsedRows<LeadInput> {
  if (!NAME_FIELDS.some((field) => hasField(table, field)))
    return { missingFields: ['company'], questions: [], rows: [] };
  const rows = parseTableRows(table, (row) => parseLeadRow(table, row, lookups, defaultCountry));
  const lacksCountry = rows.some(({ issues }) => issues[0]?.code === 'no-country');
  return {
    missingFields: [],
    questions: lacksCountry || defaultCountry ? [{ name: 'defaultCountry' }] : [],
    rows: flagRepeatedLeads(rows),
  };
}

/** The issue does not identify the stored record, which may belong to a colleague. */
export function reviewLeadRows(
  rows: readonly ImportRow<LeadInput>[],
  storedKeys: ReadonlySet<string>,
): ImportRow<LeadInput>[] {
  return reviewReadyRows(rows, (lead) =>
    listDuplicateKeys(lead).some((key) => storedKeys.has(key))
      ? { status: 'duplicate', issue: buildIssue('already-stored') }
      : undefined,
  );
}
