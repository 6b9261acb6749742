import { describe, expect, it } from 'vitest';
import { buildCompanyKey } from '../../src/crm/duplicates';

describe('buildCompanyKey', () => {
  it.each([
    ['Mundra Alloys Pvt. Ltd.', 'mundra alloys'],
    ['İZMİR ÇELİK A.Ş.', 'izmir celik'],
    ['Klang Smelting Sdn Bhd', 'klang smelting'],
    ['Gulf Metals L.L.C.', 'gulf metals'],
    ['Limited Metals', 'limited metals'],
    ['Ltd', 'ltd'],
    ['Nalco', 'nalco'],
  ])('reduces %s to %s', (company, expected) => {
    expect(buildCompanyKey(company)).toBe(expected);
  });
});
