import { beforeEach, describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';
import { runRecordTransaction } from '../../src/services/recordTransaction';
import { GRADE_INPUT } from './inputs';

let tenant: TestTenant;
beforeEach(async () => {
  tenant = await createTestTenant();
});

function updateZorba(version: number, changes) {
  return callCommand(tenant.admin, 'updateGrade', { code: 'Zorba', version, changes });
}

describe('createGrade', () => {
  it('rejects another spelling of a code in the catalogue', async () => {
    const result = callCommand(tenant.admin, 'createGrade', {
      ...GRADE_INPUT,
      code: 'birch cliff',
    });

    await expect(result).rejects.toMatchObject({ code: 'grade-exists' });
  });

  it('rejects the 301st company grade', async () => {
    await runRecordTransaction(
      { tenantId: tenant.tenantId, actorId: tenant.admin.id, now: Date.now() },
      async (transaction) => {
        for (let index = 0; index < 300; index++)
          transaction.createRecord('grades', { ...GRADE_INPUT, code: `Grade ${index}` });
      },
    );

    await expect(callCommand(tenant.admin, 'createGrade', GRADE_INPUT)).rejects.toMatchObject({
      code: 'grade-limit-reached',
    });
  });
});

describe('updateGrade', () => {
  it('keeps successive changes to a standard grade in one company copy', async () => {
    await updateZorba(0, { aliases: ['Shredder mix'] });
    await updateZorba(1, { isArchived: true });

    expect(await tenant.records.listRecords({ collection: 'grades' })).toMatchObject([
      { code: 'Zorba', hsCode: '760200', aliases: ['Shredder mix'], isArchived: true },
    ]);
  });

  it('rejects an edit that started before another Admin changed the grade', async () => {
    await updateZorba(0, { description: 'First' });

    await expect(updateZorba(0, { description: 'Second' })).rejects.toMatchObject({
      code: 'stale-version',
    });
  });

  it('rejects an unknown code', async () => {
    const result = callCommand(tenant.admin, 'updateGrade', {
      code: 'Unknown',
      version: 0,
      changes: {},
    });

    await expect(result).rejects.toMatchObject({ code: 'not-found' });
  });
});
