import { describe, expect, it } from 'vitest';
import { buildGradeCatalogue, gradeInputSchema } from '../../src/crm/gradeCatalogue';
import { STANDARD_GRADES } from '../../src/reference/grades';

const ZORBA = STANDARD_GRADES.find((grade) => grade.code === 'Zorba');

describe('standard grades', () => {
  it('all pass the schema that an edit must pass', () => {
    expect(STANDARD_GRADES.filter((grade) => !gradeInputSchema.safeParse(grade).success)).toEqual(
      [],
    );
  });

  it.each([
    ['Millberry', 'Barley'],
    ['TT', 'Taint/Tabor'],
    ['UBC', 'Taldon'],
    ['Motor scrap', 'Elmo'],
  ])('know %s as %s', (alias, expected) => {
    expect(STANDARD_GRADES.find((grade) => grade.aliases.includes(alias)).code).toBe(expected);
  });
});

describe('buildGradeCatalogue', () => {
  it("replaces a standard grade with the company's copy", () => {
    const companyGrade = { ...ZORBA, isArchived: true, version: 1 };

    expect(buildGradeCatalogue([companyGrade]).filter(({ code }) => code === 'Zorba')).toEqual([
      companyGrade,
    ]);
  });

  it('puts an added grade at the end of its category', () => {
    const catalogue = buildGradeCatalogue([
      { ...ZORBA, code: 'Zorba 95/2', isArchived: false, version: 1 },
    ]);

    const firstFerrousIndex = catalogue.findIndex(({ category }) => category === 'ferrous');
    expect(catalogue[firstFerrousIndex - 1].code).toBe('Zorba 95/2');
  });
});
