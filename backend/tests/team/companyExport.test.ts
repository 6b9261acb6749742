import { strFromU8, unzipSync } from 'fflate';
import { beforeAll, describe, expect, it } from 'vitest';
import { callCommand, requestOtpCode } from '../../../dev/fixtures/commands';
import { insertLead } from '../../../dev/fixtures/records';
import { inviteMember } from '../../../dev/fixtures/team';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';
import { firestore } from '../../src/services/firebase';
import { buildCompanyArchive } from '../../src/services/team/companyArchive';

let tenant: TestTenant;
let invitationCode: string;
let files;

beforeAll(async () => {
  tenant = await createTestTenant();
  await insertLead(tenant.trader, { company: 'معادن الخليج' }, Date.parse('2026-03-05T10:00:00Z'));
  await insertLead((await createTestTenant()).trader, { company: 'Other Tenant Lead' });
  await firestore.doc(`tenants/${tenant.tenantId}/inspections/1`).set({ grade: 'Zorba' });
  invitationCode = (await inviteMember(tenant.admin)).code;
  await requestOtpCode(tenant.admin, 'deleteAccount', {});

  const { base64 } = await callCommand(tenant.admin, 'exportCompanyData', {});
  files = Object.fromEntries(
    Object.entries(unzipSync(Buffer.from(base64, 'base64'))).map(([fileName, bytes]) => [
      fileName,
      JSON.parse(strFromU8(bytes)),
    ]),
  );
});

describe('exportCompanyData', () => {
  it("holds the company's own records, with ISO instants", () => {
    expect(files['company.json']).toMatchObject([{ name: 'Gulf Metals FZE' }]);
    expect(files['members.json']).toHaveLength(4);
    expect(files['leads.json']).toMatchObject([
      { company: 'معادن الخليج', createdAt: '2026-03-05T10:00:00.000Z' },
    ]);
  });

  it('holds the logs', () => {
    expect(files['emailLogs.json']).toHaveLength(2);
  });

  it('holds a collection that the code does not name', () => {
    expect(files['inspections.json']).toEqual([{ id: '1', grade: 'Zorba' }]);
  });

  it('holds no hash, invitation code or search token', () => {
    expect(JSON.stringify(files)).not.toMatch(new RegExp(`argon2|searchTokens|${invitationCode}`));
  });

  it('rejects an archive above the size limit', async () => {
    await expect(buildCompanyArchive(tenant.tenantId, 100)).rejects.toMatchObject({
      code: 'export-too-large',
    });
  });
});
