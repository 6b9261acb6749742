import { MAX_LEAD_GRADES } from '../crm/leads';
import { emailSchema, optionalPhoneSchema } from '../fieldSchemas';
import { LEAD_STATUSES, type LeadStatus } from '../records/crm';
import type { Grade } from '../reference/grades';
import { buildSearchKey } from '../search';
import type { ImportIssue, ImportIssueCode } from './preview';
import { buildIssue } from './rows';
import type { Cell } from './table';

/** Google Contacts joins the values of one cell with `:::`. */
const VALUE_SEPARATOR = /:::|[;,|\n،]| \/ /;
const STATUS_ALIASES: Record<LeadStatus, string[]> = {
  New: ['new', 'open', 'not contacted', 'open not contacted'],
  Contacted: ['contacted', 'working', 'working contacted', 'in progress', 'connected'],
  Qualified: ['qualified'],
  Quoted: ['quoted', 'proposal', 'quote sent'],
  Won: ['won', 'closed won', 'converted', 'closed converted'],
  Lost: ['lost', 'closed lost', 'unqualified', 'closed not converted'],
};

export interface ParsedField<Value> {
  value: Value;
  issues: ImportIssue[];
  /** Text that the field cannot hold. It is appended to the lead's notes. */
  unusedTexts: string[];
}

export function splitCells(cells: readonly Cell[]): string[] {
  const texts = cells.flatMap((cell) => String(cell).split(VALUE_SEPARATOR));
  return [...new Set(texts.map((text) => text.trim()).filter(Boolean))];
}

function pickFirstValid(
  texts: readonly string[],
  parseText: (text: string) => string | undefined,
  issueCode: ImportIssueCode,
): ParsedField<string> {
  for (const text of texts) {
    const value = parseText(text);
    if (value) return { value, issues: [], unusedTexts: texts.filter((other) => other !== text) };
  }
  const issues = texts.length > 0 ? [buildIssue(issueCode, texts.join(', '))] : [];
  return { value: '', issues, unusedTexts: [...texts] };
}

export function parseEmailCells(cells: readonly Cell[]): ParsedField<string> {
  const parseEmail = (text: string): string | undefined =>
    emailSchema.safeParse(text.replace(/^mailto:|^.*<|>$/gi, '')).data;
  return pickFirstValid(splitCells(cells), parseEmail, 'invalid-email');
}

/** A number that `normalizePhone` does not recognize stays as typed, if the lead form accepts it. */
export function parsePhoneCells(
  cells: readonly Cell[],
  normalizePhone: (text: string) => string | undefined,
): ParsedField<string> {
  const parsePhone = (text: string): string | undefined =>
    normalizePhone(text) ?? optionalPhoneSchema.safeParse(text).data;
  return pickFirstValid(splitCells(cells), parsePhone, 'invalid-phone');
}

export function parseStatusText(text: string): ParsedField<LeadStatus> {
  const key = buildSearchKey(text);
  const status = LEAD_STATUSES.find((candidate) => STATUS_ALIASES[candidate].includes(key));
  if (status || !text) return { value: status ?? 'New', issues: [], unusedTexts: [] };
  return { value: 'New', issues: [buildIssue('unknown-status', text)], unusedTexts: [text] };
}

function buildGradeKey(name: string): string {
  return buildSearchKey(name).replace(/\band\b| /g, '');
}

/** Maps each code, code without its bracketed part, and alias to the grade's code. */
export function buildGradeIndex(grades: readonly Grade[]): Map<string, string> {
  const alternativeNames = grades.flatMap(({ code, aliases }) =>
    [...aliases, code.replace(/\(.*\)/, '')].map((name) => [buildGradeKey(name), code] as const),
  );
  const codes = grades.map(({ code }) => [buildGradeKey(code), code] as const);
  return new Map([...alternativeNames, ...codes]);
}

export function parseGradeCells(
  cells: readonly Cell[],
  gradeIndex: ReadonlyMap<string, string>,
): ParsedField<string[]> {
  const findCode = (name: string): string | undefined => gradeIndex.get(buildGradeKey(name));
  // "Birch/Cliff" and "HMS 1&2" are single grades, whereas "Zorba/Tense" is two.
  const names = splitCells(cells).flatMap((text) => {
    const parts = text.split(/[/&+]| and /);
    return !findCode(text) && parts.every(findCode) ? parts : [text];
  });
  const codes = [...new Set(names.flatMap((name) => findCode(name) ?? []))];
  const unknownNames = names.filter((name) => !findCode(name));
  const excessCodes = codes.slice(MAX_LEAD_GRADES);
  const issues: ImportIssue[] = [];
  if (unknownNames.length > 0) issues.push(buildIssue('unknown-grade', unknownNames.join(', ')));
  if (excessCodes.length > 0) issues.push(buildIssue('too-many-grades', excessCodes.join(', ')));
  return {
    value: codes.slice(0, MAX_LEAD_GRADES),
    issues,
    unusedTexts: [...unknownNames, ...excessCodes],
  };
}
