import { describe, expect, it } from 'vitest';
import { shipmentInputSchema } from '../../src/deals/shipmentInput';

const ROW = {
  number: 'CSQU3054383',
  seal: '0048211',
  lineIndex: '0',
  grossKg: '28090',
  tareKg: '2230',
};
const INPUT = {
  lineTonnes: ['20', ''],
  containers: '',
  containerRows: [],
  vessel: '',
  blNumber: '',
  etd: null,
  eta: null,
};

function listInvalidFields(overrides: object) {
  return (
    shipmentInputSchema
      .safeParse({ ...INPUT, ...overrides })
      .error?.issues.map(({ path }) => path.join('.')) ?? []
  );
}

describe('shipmentInputSchema', () => {
  it('needs only the tonnes of one line', () => {
    expect(listInvalidFields({})).toEqual([]);
  });

  it('accepts a container above 29 t', () => {
    expect(listInvalidFields({ containerRows: [{ ...ROW, grossKg: '34000' }] })).toEqual([]);
  });

  it.each([
    ['no tonnes', { lineTonnes: ['', '0'] }, 'lineTonnes.0'],
    ['negative tonnes', { lineTonnes: ['20', '-1'] }, 'lineTonnes.1'],
    ['a fraction of a container', { containers: '1.5' }, 'containers'],
    ['an ETA before the ETD', { etd: '2026-03-13', eta: '2026-03-12' }, 'eta'],
    [
      'a wrong check digit',
      { containerRows: [{ ...ROW, number: 'CSQU3054384' }] },
      'containerRows.0.number',
    ],
    [
      'a tare equal to the gross weight',
      { containerRows: [{ ...ROW, tareKg: '28090' }] },
      'containerRows.0.tareKg',
    ],
    [
      'a repeated container',
      { containerRows: [ROW, { ...ROW, number: 'csqu 305438-3' }] },
      'containerRows.1.number',
    ],
  ])('rejects %s', (_label, overrides, expectedField) => {
    expect(listInvalidFields(overrides)).toEqual([expectedField]);
  });
});
