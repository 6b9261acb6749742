/** Prints, as JSON, what the importer reads from a file for a company that has no records. */
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { ImportRequest } from '@tonnebook/shared/commands/imports';
import { getBusinessDate } from '@tonnebook/shared/dates';
import { assertImportSize, importOptionsSchema } from '@tonnebook/shared/imports/options';
import type { ImportPreview, ImportQuestion } from '@tonnebook/shared/imports/preview';
import { reviewPriceRows } from '@tonnebook/shared/imports/priceRows';
import { STANDARD_GRADES } from '@tonnebook/shared/reference/grades';
import { parseInput } from '../../backend/src/commands/parsing';
import {
  parseLeadFile,
  parsePriceFile,
  parseRateFile,
} from '../../backend/src/services/imports/parseImportFile';

const QUESTION_PROMPTS: Record<ImportQuestion['name'], string> = {
  dateOrder: 'Day first or month first? --dateOrder dayFirst|monthFirst',
  decimalSeparator: 'Decimal point or decimal comma? --decimalSeparator .|,',
  metal: 'Which metal? --metal copper|aluminium|nickel|zinc|lead|tin',
  fromCurrency: 'From which currency? --fromCurrency CODE',
  toCurrency: 'To which currency? --toCurrency CODE',
  defaultCountry: 'Which country for rows without one? --defaultCountry CODE',
};
const USAGE = [
  'Usage: npm run -s import:preview -- leads|prices|rates FILE [OPTIONS]',
  ...Object.values(QUESTION_PROMPTS),
].join('\n  ');

async function previewFile(kind: string, request: ImportRequest): Promise<ImportPreview<unknown>> {
  if (kind === 'leads') return parseLeadFile(request, STANDARD_GRADES);
  if (kind === 'rates') return parseRateFile(request);
  if (kind !== 'prices') throw new Error(USAGE);
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const preview = await parsePriceFile(request, getBusinessDate(Date.now(), timeZone));
  return { ...preview, rows: reviewPriceRows(preview.rows, []) };
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(
      Object.keys(QUESTION_PROMPTS).map((name) => [name, { type: 'string' } as const]),
    ),
  });
  const [kind, fileName] = positionals;
  if (!kind || !fileName || positionals.length > 2) throw new Error(USAGE);
  const options = parseInput(importOptionsSchema, values);
  // npm runs scripts in the repository root; INIT_CWD is the caller's directory.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileName);
  assertImportSize((await stat(filePath)).size);
  const base64 = await readFile(filePath, 'base64');

  const preview = await previewFile(kind, { fileName, base64, options });
  const questions = preview.questions
    .filter(({ name }) => options[name] === undefined)
    .map((question) => ({ ...question, prompt: QUESTION_PROMPTS[question.name] }));
  console.log(JSON.stringify({ ...preview, questions }, null, 2));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
