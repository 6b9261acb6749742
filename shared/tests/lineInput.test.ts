import { describe, expect, it } from 'vitest';
import {
  applyLineGrade,
  EMPTY_LINE_INPUT,
  findLineGrade,
  lineInputSchema,
  lineInputsSchema,
  MAX_LINE_COUNT,
} from '../src/lineInput';
import { STANDARD_GRADES } from '../src/reference/grades';

const LME_LINE = {
  ...EMPTY_LINE_INPUT,
  grade: 'Barley',
  tonnes: '20',
  priceBasis: 'lme',
  lmeMetal: 'copper',
  lmePercent: '97',
};

describe('lineInputSchema', () => {
  it.each([
    ['tonnes', '0', 'validation.positive'],
    ['tonnes', '1.2345', 'validation.tooManyDecimals'],
    ['lmePercent', '', 'validation.required'],
    ['lmePercent', 'abc', 'validation.number'],
    ['lmePercent', '0', 'validation.positive'],
    ['lmePercent', '925', 'validation.percent'],
    ['lmeMetal', 'gold', 'validation.required'],
    ['discountUsd', '-5', 'validation.notNegative'],
  ])('rejects %s = "%s"', (fieldName, value, message) => {
    const { error } = lineInputSchema.safeParse({ ...LME_LINE, [fieldName]: value });

    expect(error.issues).toMatchObject([{ path: [fieldName], message }]);
  });

  it('ignores the fields of the other price basis', () => {
    expect(lineInputSchema.safeParse({ ...LME_LINE, unitPrice: 'abc' }).success).toBe(true);
  });

  it.each([
    [0, false],
    [MAX_LINE_COUNT, true],
    [MAX_LINE_COUNT + 1, false],
  ])('accepts %i lines: %s', (lineCount, expected) => {
    expect(lineInputsSchema.safeParse(Array(lineCount).fill(LME_LINE)).success).toBe(expected);
  });
});

describe('findLineGrade', () => {
  it.each([
    ['zorba 95/2', 'Zorba'],
    ['Birch/Cliff', 'Birch/Cliff'],
    ['Talking drum', undefined],
  ])('reads "%s" as %s', (gradeText, expectedCode) => {
    expect(findLineGrade(STANDARD_GRADES, gradeText)?.code).toBe(expectedCode);
  });
});

describe('applyLineGrade', () => {
  it.each([
    ['Honey', { priceBasis: 'lme', lmeMetal: 'copper' }],
    ['Zorba', { priceBasis: 'fixed', lmeMetal: 'aluminium' }],
    ['Mixed yard sweepings', { priceBasis: 'fixed', lmeMetal: '' }],
  ])('proposes the usual pricing of %s', (gradeText, expected) => {
    expect(applyLineGrade(EMPTY_LINE_INPUT, gradeText, STANDARD_GRADES)).toMatchObject(expected);
  });

  it('keeps the price basis once a price is typed', () => {
    const line = applyLineGrade(
      { ...EMPTY_LINE_INPUT, unitPrice: '5800' },
      'Honey',
      STANDARD_GRADES,
    );

    expect(line.priceBasis).toBe('fixed');
  });
});
