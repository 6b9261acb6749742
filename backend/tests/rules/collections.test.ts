import { readFileSync } from 'node:fs';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { getCollectionPath, getReceiptPath } from '@tonnebook/shared/collections';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { beforeAll, describe, expect, it } from 'vitest';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';
import { firestore } from '../../src/services/firebase';
import {
  buildCreateMetadata,
  buildUpdateMetadata,
  getClientFirestore,
  setUpRules,
} from '../support/rules';

const EVERY_MEMBER = ['colleague', 'owner', 'manager', 'admin'];
const OWNER_AND_MANAGERS = ['owner', 'manager', 'admin'];

function buildCases(names, readers, ownerField = 'ownerId') {
  return names.map((name) => ({ name, readers, ownerField }));
}

const OWNER_WRITTEN_CASES = [
  ...buildCases(['leads', 'customers', 'notes', 'offers'], OWNER_AND_MANAGERS),
  ...buildCases(['tasks'], OWNER_AND_MANAGERS, 'assigneeId'),
];
const SERVER_WRITTEN_CASES = [
  ...buildCases(
    [
      'members',
      'grades',
      'priceQuotes',
      'priceEntries',
      'exchangeRates',
      'commissionMonths',
      'scoreWeights',
    ],
    EVERY_MEMBER,
  ),
  ...buildCases(
    [
      'quotations',
      'contracts',
      'shipments',
      'receivables',
      'payments',
      'creditNotes',
      'commissionPolicies',
      'commissionLines',
      'commissionPayouts',
    ],
    OWNER_AND_MANAGERS,
    'traderId',
  ),
  ...buildCases(['activities'], OWNER_AND_MANAGERS),
  ...buildCases(['emailLogs'], OWNER_AND_MANAGERS, 'senderId'),
  ...buildCases(['auditEntries'], ['manager', 'admin'], 'userId'),
  ...buildCases(['notifications'], ['owner'], 'recipientId'),
  ...buildCases(['invitations'], ['admin']),
];
const ALL_CASES = [...OWNER_WRITTEN_CASES, ...SERVER_WRITTEN_CASES];

setUpRules();

let tenant: TestTenant;
let callers;
beforeAll(async () => {
  tenant = await createTestTenant();
  const members = {
    signedOut: null,
    otherTenant: (await createTestTenant()).admin,
    colleague: tenant.colleague,
    owner: tenant.trader,
    manager: tenant.manager,
    admin: tenant.admin,
  };
  callers = Object.entries(members).map(([callerName, member]) => ({
    callerName,
    member: member ?? tenant.trader,
    client: getClientFirestore(member),
  }));
});

/** Runs `request` as each caller and returns the names of those whom the rules allowed. */
async function listAllowedCallers(request) {
  const allowedNames = [];
  for (const { callerName, client, member } of callers) {
    await request(client, member).then(
      () => allowedNames.push(callerName),
      (error) => expect(error.code).toBe('permission-denied'),
    );
  }
  return allowedNames;
}

async function storeOwnedDocument({ name, ownerField }) {
  const path = `${getCollectionPath(tenant.tenantId, name)}/record-1`;
  await firestore
    .doc(path)
    .set({ tenantId: tenant.tenantId, [ownerField]: tenant.trader.id, version: 1 });
  return path;
}

it('has a case for every collection in the rules', () => {
  const matchedNames = [
    ...readFileSync('backend/firestore.rules', 'utf8').matchAll(/match \/(\w+)\/\{/g),
  ].map(([, name]) => name);

  expect(new Set(matchedNames)).toEqual(
    new Set(['databases', 'tenants', 'receipts', ...ALL_CASES.map(({ name }) => name)]),
  );
});

describe.each(ALL_CASES)('$name', (ruleCase) => {
  it(`is read by ${ruleCase.readers.join(', ')} only`, async () => {
    const path = await storeOwnedDocument(ruleCase);

    expect(await listAllowedCallers((client) => getDoc(doc(client, path)))).toEqual(
      ruleCase.readers,
    );
  });

  it("lists one member's documents to the same callers only", async () => {
    const path = getCollectionPath(tenant.tenantId, ruleCase.name);
    const ownerFilter = where(ruleCase.ownerField, '==', tenant.trader.id);

    expect(
      await listAllowedCallers((client) => getDocs(query(collection(client, path), ownerFilter))),
    ).toEqual(ruleCase.readers);
  });

  it('is deleted by no client', async () => {
    const path = await storeOwnedDocument(ruleCase);

    expect(await listAllowedCallers((client) => deleteDoc(doc(client, path)))).toEqual([]);
  });
});

describe.each(SERVER_WRITTEN_CASES)('server-written $name', (ruleCase) => {
  it('is created by no client', async () => {
    const path = `${getCollectionPath(tenant.tenantId, ruleCase.name)}/record-2`;

    expect(
      await listAllowedCallers((client, member) =>
        setDoc(doc(client, path), {
          ...buildCreateMetadata(member),
          [ruleCase.ownerField]: member.id,
        }),
      ),
    ).toEqual([]);
  });

  it('is updated by no client', async () => {
    const path = await storeOwnedDocument(ruleCase);

    expect(
      await listAllowedCallers((client, member) =>
        updateDoc(doc(client, path), buildUpdateMetadata(member)),
      ),
    ).toEqual([]);
  });
});

describe('the company', () => {
  it('is read by its members only', async () => {
    expect(
      await listAllowedCallers((client) => getDoc(doc(client, `tenants/${tenant.tenantId}`))),
    ).toEqual(EVERY_MEMBER);
  });

  it('lets no client write a plan', async () => {
    expect(
      await listAllowedCallers((client) =>
        updateDoc(doc(client, `tenants/${tenant.tenantId}`), { plan: 'enterprise' }),
      ),
    ).toEqual([]);
  });

  it('lets no member change their own role', async () => {
    expect(
      await listAllowedCallers((client, member) =>
        updateDoc(doc(client, `tenants/${tenant.tenantId}/members/${member.id}`), {
          role: 'Admin',
        }),
      ),
    ).toEqual([]);
  });

  it('lists all leads to Managers and Admins only', async () => {
    expect(
      await listAllowedCallers((client) =>
        getDocs(collection(client, `tenants/${tenant.tenantId}/leads`)),
      ),
    ).toEqual(['manager', 'admin']);
  });

  it('denies a query across tenants', async () => {
    expect(
      await listAllowedCallers((client) => getDocs(collectionGroup(client, 'contracts'))),
    ).toEqual([]);
  });
});

describe.each([
  'memberships',
  'linkTokens',
  ...['credentials', 'otpChallenges', 'counters'].map(
    (name) => `tenants/TENANT/system/private/${name}`,
  ),
])('private %s', (pathTemplate) => {
  const getPath = () => `${pathTemplate.replace('TENANT', tenant.tenantId)}/${tenant.trader.id}`;

  it('is read by no client', async () => {
    expect(await listAllowedCallers((client) => getDoc(doc(client, getPath())))).toEqual([]);
  });

  it('is written by no client', async () => {
    expect(
      await listAllowedCallers((client) =>
        setDoc(doc(client, getPath()), { tenantId: tenant.tenantId }),
      ),
    ).toEqual([]);
  });
});

describe('receipts', () => {
  const getReceipt = (client, operationId) =>
    doc(client, getReceiptPath(tenant.tenantId, tenant.trader.id, operationId));

  it('are created by their own user only', async () => {
    expect(
      await listAllowedCallers((client, member) =>
        setDoc(getReceipt(client, member.id), { createdAt: serverTimestamp() }),
      ),
    ).toEqual(['owner']);
  });

  it('are read by their own user only', async () => {
    expect(await listAllowedCallers((client) => getDoc(getReceipt(client, 'operation-1')))).toEqual(
      ['owner'],
    );
  });

  it('cannot be written twice', async () => {
    const receipt = getReceipt(getClientFirestore(tenant.trader), 'operation-2');
    await assertSucceeds(setDoc(receipt, { createdAt: serverTimestamp() }));

    await assertFails(setDoc(receipt, { createdAt: serverTimestamp() }));
  });

  it('cannot hold a forged command result', async () => {
    await assertFails(
      setDoc(getReceipt(getClientFirestore(tenant.trader), 'operation-3'), {
        createdAt: serverTimestamp(),
        resultJson: 'null',
      }),
    );
  });
});
