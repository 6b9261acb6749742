import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { hasTextContrast } from '../src/colors';
import { bankDetailsSchema, companySettingsSchema } from '../src/commands/company';

describe('hasTextContrast', () => {
  it('puts the 4.5 threshold on white between #767676 and #777777', () => {
    expect(['#767676', '#777777'].map((color) => hasTextContrast(color, '#FFFFFF'))).toEqual([
      true,
      false,
    ]);
  });

  it('finds every colour readable on black or on white', () => {
    const colorArbitrary = fc
      .nat(0xffffff)
      .map((value) => `#${value.toString(16).padStart(6, '0')}`);

    fc.assert(
      fc.property(
        colorArbitrary,
        (color) => hasTextContrast(color, '#000000') || hasTextContrast('#FFFFFF', color),
      ),
    );
  });
});

describe('the accent colour', () => {
  it.each([
    ['red', 'company.validation.colorFormat'],
    ['#047857; background: url(x)', 'company.validation.colorFormat'],
    ['#FFD700', 'company.validation.colorTooLight'],
  ])('rejects %s', (color, message) => {
    expect(companySettingsSchema.shape.accentColor.safeParse(color).error?.issues).toMatchObject([
      { message },
    ]);
  });
});

describe('the SWIFT code', () => {
  it.each([
    ['', true],
    ['deutdeff', true],
    ['DEUTDEFF500', true],
    ['DEUTDEFF5', false],
    ['DEUT12FF', false],
  ])('%j is valid: %s', (swiftCode, isValid) => {
    expect(bankDetailsSchema.shape.swiftCode.safeParse(swiftCode).success).toBe(isValid);
  });
});
