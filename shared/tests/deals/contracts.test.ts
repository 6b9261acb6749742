import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateAdvanceDeduction } from '../../src/deals/advance';
import { DEFAULT_TERMS_INPUT } from '../../src/deals/contractInput';
import { deriveContractProgress, getRemainingTonnes } from '../../src/deals/contractProgress';
import { resolveFxToBase } from '../../src/deals/contractRate';
import { buildContractValues } from '../../src/deals/contractValues';
import { buildCargo, findToleranceExcess } from '../../src/deals/shipmentCargo';
import { previewCargo } from '../../src/deals/shipmentDraft';
import { EMPTY_LINE_INPUT } from '../../src/lineInput';
import { subtractMoney } from '../../src/money';
import type { Contract } from '../../src/records/contract';
import type { ShipmentStatus } from '../../src/records/shipment';

function buildContract(lineTonnes: string[], terms = {}, unitPrice = '500') {
  const input = {
    traderId: '',
    contractDate: '2026-03-05',
    currency: 'USD',
    fxToBase: '',
    lines: lineTonnes.map((tonnes) => ({ ...EMPTY_LINE_INPUT, grade: 'Zorba', tonnes, unitPrice })),
    terms: { ...DEFAULT_TERMS_INPUT, ...terms },
  };
  return buildContractValues(
    input,
    { currency: 'USD', prices: [], usdRate: null },
    '1',
  ) as Contract;
}

function buildShipment(
  contract: Contract,
  lineTonnes: string[],
  status: ShipmentStatus = 'Shipped',
) {
  return { ...buildCargo(contract, { lineTonnes, containers: '', containerRows: [] }), status };
}

describe('resolveFxToBase', () => {
  const tableRate = { fromCurrency: 'USD', toCurrency: 'AED', rate: '3.6725', date: '2026-03-01' };
  const request = {
    currency: 'USD',
    baseCurrency: 'AED',
    tableRate,
    enteredRate: '',
    canOverride: false,
  };

  it('is 1 for the base currency, whatever was entered', () => {
    expect(resolveFxToBase({ ...request, currency: 'AED', enteredRate: '2' })).toBe('1');
  });

  it('inverts a rate to 10 significant digits', () => {
    expect(resolveFxToBase({ ...request, currency: 'AED', baseCurrency: 'USD' })).toBe(
      '0.2722940776',
    );
  });

  it('takes the entered rate from anyone when the table has none', () => {
    expect(resolveFxToBase({ ...request, tableRate: undefined, enteredRate: '3.67' })).toBe('3.67');
  });

  it("lets a Manager override the table's rate", () => {
    expect(resolveFxToBase({ ...request, enteredRate: '3.7', canOverride: true })).toBe('3.7');
  });
});

describe('deriveContractProgress', () => {
  const contract = buildContract(['100', '20']);

  it.each([
    [['95', '19'], 'Completed'],
    [['94.999', '21'], 'InShipment'],
    [['120', '0'], 'InShipment'],
    [['110', '20'], 'Completed'],
  ])('gives a delivery of %j t the status %s', (lineTonnes, expectedStatus) => {
    expect(
      deriveContractProgress(contract, [buildShipment(contract, lineTonnes, 'Delivered')]).status,
    ).toBe(expectedStatus);
  });

  it('is not Completed while any shipment is undelivered', () => {
    const shipments = [
      buildShipment(contract, ['100', '20'], 'Delivered'),
      buildShipment(contract, ['1'], 'Planned'),
    ];

    expect(deriveContractProgress(contract, shipments)).toMatchObject({
      status: 'InShipment',
      shippedTonnes: '120.000',
    });
  });
});

describe('getRemainingTonnes', () => {
  it('leaves nothing of a line that is within its tolerance', () => {
    const contract = {
      ...buildContract(['75', '25', '25']),
      allocatedTonnes: ['77.420', '24.380', '10.000'],
    };

    expect(getRemainingTonnes(contract)).toEqual(['0.000', '0.000', '15.000']);
  });
});

describe('findToleranceExcess', () => {
  const contract = buildContract(['20']);

  it('allows exactly the tolerance', () => {
    expect(findToleranceExcess(contract, buildShipment(contract, ['21']).lines)).toBeUndefined();
  });

  it("does not count an edited shipment's previous tonnes twice", () => {
    const { lines } = buildShipment(contract, ['21']);

    expect(
      findToleranceExcess(
        { ...contract, allocatedTonnes: ['20'] },
        lines,
        buildShipment(contract, ['20']).lines,
      ),
    ).toBeUndefined();
  });
});

describe('previewCargo', () => {
  it('ignores tonnes that are not a number yet', () => {
    expect(
      previewCargo(buildContract(['20', '20']), { lineTonnes: ['abc', '2'], containerRows: [] }),
    ).toMatchObject({ value: '1000.00' });
  });
});

describe('calculateAdvanceDeduction', () => {
  it("never exceeds the last shipment's own value", () => {
    const contract = buildContract(['20'], { advancePercent: '100' });
    const shipment = buildShipment(contract, ['19']);

    expect(calculateAdvanceDeduction(contract, shipment.value, [shipment])).toBe('9500.00');
  });

  it('deducts exactly the advance over any split of the contract', () => {
    const weightsArbitrary = fc.array(fc.integer({ min: 15_000, max: 28_000 }), {
      minLength: 1,
      maxLength: 8,
    });
    fc.assert(
      fc.property(
        weightsArbitrary,
        fc.integer({ min: 1, max: 90 }),
        (weightsKg, advancePercent) => {
          const convertToTonnes = (weightKg: number) => new Big(weightKg).div(1000).toFixed();
          const totalKg = weightsKg.reduce((sum, weightKg) => sum + weightKg);
          const contract = buildContract(
            [convertToTonnes(totalKg)],
            { advancePercent: String(advancePercent) },
            '8706.56',
          );
          const shipments = [];

          for (const weightKg of weightsKg) {
            const shipment = buildShipment(contract, [convertToTonnes(weightKg)]);
            shipments.push(shipment);
            const deduction = calculateAdvanceDeduction(contract, shipment.value, shipments);
            expect(new Big(deduction).lte(shipment.value)).toBe(true);
            contract.undeductedAdvance = subtractMoney(contract.undeductedAdvance, deduction);
          }

          expect(contract.undeductedAdvance).toBe('0.00');
        },
      ),
    );
  });
});
