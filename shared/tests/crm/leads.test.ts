import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildLeadPatch,
  buildLeadQueryToken,
  buildNewLead,
  EMPTY_LEAD_INPUT,
  leadInputSchema,
} from '../../src/crm/leads';
import { LEAD_STATUSES } from '../../src/records/crm';

const NOW = Date.UTC(2027, 2, 5);
const INPUT = { ...EMPTY_LEAD_INPUT, company: 'İzmir Çelik', country: 'TR', grades: ['Zorba'] };

function buildLead(overrides = {}) {
  return buildNewLead({ ...INPUT, ...overrides }, 'owner-1', NOW - 1);
}

describe('leadInputSchema', () => {
  it('requires only the company and the country', () => {
    const { error } = leadInputSchema.safeParse({
      ...INPUT,
      company: ' ',
      country: '',
      grades: [],
    });

    expect(error.issues.map((issue) => issue.path[0])).toEqual(['company', 'country']);
  });

  it('requires a reason for Lost', () => {
    const { error } = leadInputSchema.safeParse({ ...INPUT, status: 'Lost' });

    expect(error.issues).toMatchObject([{ path: ['lostReason'] }]);
  });
});

describe('lead search tokens', () => {
  it.each([
    ['izmir', undefined],
    ['CEL', undefined],
    ['izmir ce', undefined],
    ['', 'Zorba'],
    ['çelik', 'Zorba'],
  ])('matches the text "%s" with the grade %s', (searchText, grade) => {
    expect(buildLead().searchTokens).toContain(buildLeadQueryToken(searchText, grade));
  });

  it.each([
    ['zmir', undefined],
    ['izmir', 'Honey'],
  ])('does not match the text "%s" with the grade %s', (searchText, grade) => {
    expect(buildLead().searchTokens).not.toContain(buildLeadQueryToken(searchText, grade));
  });

  it('stays within the 2,000 tokens that the rules allow', () => {
    const grades = Array.from({ length: 10 }, (_, index) => `Grade ${index}`);
    const wordLists = fc.array(fc.stringMatching(/^[a-z]{1,12}$/), { minLength: 8, maxLength: 30 });
    fc.assert(
      fc.property(wordLists, (companyWords) => {
        const lead = buildLead({ company: companyWords.join(' ').slice(0, 120), grades });
        expect(lead.searchTokens.length).toBeLessThanOrEqual(2000);
      }),
    );
  });
});

describe('buildLeadPatch', () => {
  it('omits unchanged fields', () => {
    expect(buildLeadPatch(buildLead(), { company: INPUT.company, notes: 'Call' }, NOW)).toEqual({
      notes: 'Call',
    });
  });

  it('rebuilds the search tokens when the grades change', () => {
    const { searchTokens } = buildLeadPatch(buildLead(), { grades: ['Honey'] }, NOW);

    expect(searchTokens).toContain('Honey|izmir');
    expect(searchTokens).not.toContain('Zorba|');
  });

  it('clears closedAt and the reason when a Lost lead is reopened', () => {
    const lead = buildLead({ status: 'Lost', lostReason: 'Price' });

    expect(buildLeadPatch(lead, { status: 'Contacted' }, NOW)).toEqual({
      status: 'Contacted',
      closedAt: null,
      lostReason: '',
    });
  });

  it('drops a reason that was typed for a lead that stays open', () => {
    expect(buildLeadPatch(buildLead(), { lostReason: 'Price' }, NOW)).toEqual({});
  });

  it('keeps closedAt set exactly while the lead is Won or Lost', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...LEAD_STATUSES)), (statuses) => {
        const lead = statuses.reduce(
          (current, status) => ({ ...current, ...buildLeadPatch(current, { status }, NOW) }),
          buildLead(),
        );
        expect(lead.closedAt).toBe(['Won', 'Lost'].includes(lead.status) ? NOW : null);
      }),
    );
  });
});
