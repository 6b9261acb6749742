import { listReadyRecords } from '@tonnebook/shared/imports/preview';
import { STANDARD_GRADES } from '@tonnebook/shared/reference/grades';
import { describe, expect, it } from 'vitest';
import { buildCsvRequest } from '../../../../dev/fixtures/imports';
import { parseLeadFile } from '../../../src/services/imports/parseImportFile';

function previewLeads(lines: string[], options = {}) {
  return parseLeadFile(buildCsvRequest(lines, options), STANDARD_GRADES);
}

async function readLeads(lines: string[], options = {}) {
  return listReadyRecords((await previewLeads(lines, options)).rows);
}

describe('lead file layouts', () => {
  it.each([',', ';', '\t', '|'])(
    'reads a file with title rows and the delimiter %j',
    async (delimiter) => {
      const lines = [
        'Contacts, spring fair',
        '',
        `FIRMA ${delimiter} Land`,
        `Ege Döküm${delimiter}Türkei`,
      ];

      const { rows } = await previewLeads(lines);

      expect(rows).toMatchObject([
        { rowNumber: 4, record: { company: 'Ege Döküm', country: 'TR' } },
      ]);
    },
  );

  it('reads a Google Contacts export', async () => {
    const leads = await readLeads([
      'First Name,Last Name,Phonetic First Name,Organization Name,Organization Title,Notes,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value',
      'Anil,Shah,Uh-neel,Bay Alloys,Director,"Met in Dubai\nWants samples",* Work,anil@bay.example ::: sales@bay.example,Mobile,+91 98200 00011',
    ]);

    expect(leads).toMatchObject([
      {
        company: 'Bay Alloys',
        contactName: 'Anil Shah',
        email: 'anil@bay.example',
        phone: '+919820000011',
        country: 'IN',
        notes: 'Met in Dubai\nWants samples\nsales@bay.example',
      },
    ]);
  });

  it('does not take the owner or opt-out columns of a CRM export for contact details', async () => {
    const leads = await readLeads([
      'Lead Owner,Owner Email,Email Opt Out,Company / Account,MobilePhone,Country/Region,Lead Status',
      'Tom Baker,tom@seller.example,0,Bay Alloys,098200 00011,IND,Working - Contacted',
    ]);

    expect(leads).toMatchObject([
      {
        company: 'Bay Alloys',
        contactName: '',
        email: '',
        phone: '+919820000011',
        status: 'Contacted',
      },
    ]);
  });

  it('skips a header that is repeated further down', async () => {
    const { rows } = await previewLeads(['Company,Country', 'Bay,IN', 'Company,Country', 'Ege,TR']);

    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([2, 4]);
  });

  it('asks for the company column of a file without a header', async () => {
    expect(await previewLeads(['Bay Alloys,India'])).toMatchObject({
      missingFields: ['company'],
      rows: [],
    });
  });

  it('keeps the first row of a file without a header', async () => {
    const leads = await readLeads(['Bay Alloys,India', 'Ege,Turkey'], {
      fields: ['company', 'country'],
    });

    expect(leads.map(({ company }) => company)).toEqual(['Bay Alloys', 'Ege']);
  });
});

describe('lead cells', () => {
  it.each([
    ['U.A.E.', 'AE'],
    ['the Netherlands', 'NL'],
    ['Deutschland', 'DE'],
    ['"Korea, Republic of"', 'KR'],
    ['"Mumbai, India"', 'IN'],
    ['NA', 'NA'],
    ['中国', 'CN'],
  ])('reads the country %s as %s', async (name, country) => {
    expect(await readLeads(['Company,Country', `Bay,${name}`])).toMatchObject([{ country }]);
  });

  it.each([
    ['birch/cliff', ['Birch/Cliff']],
    ['Zorba/Tense', ['Zorba', 'Tense']],
    ['"HMS 1 and 2, ubc"', ['HMS 1&2 (80:20)', 'Taldon']],
  ])('reads the grades %s', async (text, grades) => {
    expect(await readLeads(['Company,Country,Grades', `Bay,IN,${text}`])).toMatchObject([
      { grades },
    ]);
  });

  it('moves values that it cannot read to the notes, with a warning for each', async () => {
    const { rows } = await previewLeads([
      'Company,Country,Email,Phone,Grade',
      'Bay,IN,anil at bay,9.1982E+11,Gold',
    ]);

    expect(rows[0]).toMatchObject({
      status: 'ready',
      record: { email: '', phone: '', grades: [], notes: 'anil at bay\n9.1982E+11\nGold' },
      issues: [{ code: 'invalid-email' }, { code: 'invalid-phone' }, { code: 'unknown-grade' }],
    });
  });

  it('uses the contact as the company of a row that has none', async () => {
    expect(await readLeads(['Company,Contact,Country', ',Anil Shah,IN'])).toMatchObject([
      { company: 'Anil Shah' },
    ]);
  });

  it('applies the default country only to rows without a country', async () => {
    const leads = await readLeads(['Company,Country', 'Bay,', 'Ege,TR'], { defaultCountry: 'PK' });

    expect(leads.map(({ country }) => country)).toEqual(['PK', 'TR']);
  });
});

describe('lead row problems', () => {
  it.each([
    [',,India', 'no-company-or-contact'],
    ['Bay,,', 'no-country'],
    ['Bay,,"Chicago, IL"', 'unknown-country'],
    ['Shah, Sons,Anil,India', 'extra-cells'],
    [`${'B'.repeat(121)},,India`, 'text-too-long'],
  ])('reports %s as %s', async (line, code) => {
    const { rows } = await previewLeads(['Company,Contact,Country', line]);

    expect(rows).toMatchObject([{ status: 'invalid', record: null, issues: [{ code }] }]);
  });

  it.each([
    ['ege dokum a.s.,TR,', 'duplicate'],
    ['Aegean Casting,GR,INFO@ege.example', 'duplicate'],
    ['Ege Döküm,DE,', 'ready'],
  ])('treats a second row %s as %s', async (line, status) => {
    const { rows } = await previewLeads([
      'Company,Country,Email',
      'Ege Döküm,TR,info@ege.example',
      line,
    ]);

    expect(rows.map((row) => row.status)).toEqual(['ready', status]);
  });
});
