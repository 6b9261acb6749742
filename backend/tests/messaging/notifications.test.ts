import { HOUR_MS, MINUTE_MS } from '@tonnebook/shared/dates';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { patchRecord } from '../../../dev/fixtures/records';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';
import { checkPushReceipts } from '../../src/jobs/checkPushReceipts';
import { deliverPendingPushes } from '../../src/jobs/deliverPendingPushes';
import { createNotification } from '../../src/services/notifications/createNotification';
import { sendExpoPush } from '../../src/services/notifications/expoPush';
import { listUserPushTokens } from '../../src/services/notifications/pushTokens';
import { runRecordTransaction } from '../../src/services/recordTransaction';
import { getPrivateCollection } from '../../src/services/references';
import { handlePushQueued } from '../../src/triggers/push';
import { attachDevice, listPushes, pushState } from './pushFixtures';

vi.mock('firebase-functions/logger', () => ({ warn: vi.fn(), error: vi.fn() }));
vi.mock('../../src/services/notifications/expoPush', { spy: true });

const now = Date.now();
let tenant: TestTenant;
let token: string;
beforeEach(async () => {
  pushState.isUnavailable = false;
  tenant = await createTestTenant();
  token = await attachDevice(tenant.trader);
});

function listNotifications() {
  return tenant.records.listRecords({ collection: 'notifications' });
}

function notifyMember(recipient = tenant.trader, body = 'Mundra Alloys') {
  return runRecordTransaction(
    { tenantId: tenant.tenantId, actorId: tenant.manager.id, now },
    async (transaction) =>
      createNotification(transaction, {
        recipientId: recipient.id,
        title: 'New lead',
        body,
        link: null,
      }),
  );
}

async function pushToTrader() {
  await notifyMember();
  await deliverPendingPushes(now);
}

describe('push delivery', () => {
  it("reaches each of the recipient's devices once when the trigger repeats beside the job", async () => {
    const tabletToken = await attachDevice(tenant.trader);
    await notifyMember();
    const [{ id }] = await listNotifications();
    const event = { params: { tenantId: tenant.tenantId, notificationId: id } };

    await Promise.all([
      handlePushQueued(event),
      handlePushQueued(event),
      deliverPendingPushes(now),
    ]);

    expect([listPushes(token).length, listPushes(tabletToken).length]).toEqual([1, 1]);
  });

  it('delivers a message that the SDK compresses', async () => {
    const body = 'شركة الخليج للمعادن '.repeat(60);
    await notifyMember(tenant.trader, body);

    await deliverPendingPushes(now);

    expect(listPushes(token)).toMatchObject([{ body }]);
  });

  it('does not notify a member of their own action', async () => {
    await notifyMember(tenant.manager);

    expect(await listNotifications()).toEqual([]);
  });

  it('retries after an outage', async () => {
    pushState.isUnavailable = true;
    await pushToTrader();
    pushState.isUnavailable = false;

    await deliverPendingPushes(now + MINUTE_MS);

    expect(listPushes(token)).toHaveLength(1);
  });

  it('retries only the device that was rate-limited', async () => {
    const tabletToken = await attachDevice(tenant.trader);
    pushState.ticketErrors.set(tabletToken, 'MessageRateExceeded');
    await pushToTrader();
    pushState.ticketErrors.clear();

    await deliverPendingPushes(now + MINUTE_MS);

    expect([listPushes(token).length, listPushes(tabletToken).length]).toEqual([1, 1]);
  });

  it('takes over from a run that stopped halfway, once its lease expires', async () => {
    await new Promise((resolve) => {
      vi.mocked(sendExpoPush).mockImplementationOnce(() => new Promise(() => resolve(null)));
      void pushToTrader();
    });

    await deliverPendingPushes(now + 9 * MINUTE_MS);
    expect(listPushes(token)).toEqual([]);
    await deliverPendingPushes(now + 10 * MINUTE_MS);

    expect(listPushes(token)).toHaveLength(1);
  });

  it('abandons a push after an hour', async () => {
    await notifyMember();

    await deliverPendingPushes(now + HOUR_MS);

    expect(listPushes(token)).toEqual([]);
    expect((await getPrivateCollection(tenant.tenantId, 'pushOutbox').get()).size).toBe(0);
  });

  it.each([
    ['a deactivated member', { active: false }],
    ['a device whose session was ended', { sessionsValidAfter: 1 }],
  ])('sends nothing to %s', async (_description, patch) => {
    await patchRecord(tenant.admin, 'members', tenant.trader.id, patch);

    await pushToTrader();

    expect(listPushes(token)).toEqual([]);
  });

  it('sends nothing once the company is scheduled for deletion', async () => {
    await patchRecord(tenant.admin, 'tenants', tenant.tenantId, { deletionDueAt: now + HOUR_MS });

    await pushToTrader();

    expect(listPushes(token)).toEqual([]);
  });
});

describe('a push token', () => {
  it('is dropped when its ticket says DeviceNotRegistered', async () => {
    pushState.ticketErrors.set(token, 'DeviceNotRegistered');

    await pushToTrader();

    expect(await listUserPushTokens(tenant.trader.id)).toEqual([]);
  });

  it('is dropped when its receipt says DeviceNotRegistered, 15 minutes later', async () => {
    pushState.receiptErrors.set(token, 'DeviceNotRegistered');
    await pushToTrader();

    await checkPushReceipts(now + 14 * MINUTE_MS);
    expect(await listUserPushTokens(tenant.trader.id)).toHaveLength(1);
    await checkPushReceipts(now + 15 * MINUTE_MS);

    expect(await listUserPushTokens(tenant.trader.id)).toEqual([]);
  });

  it('is kept after a good receipt, which overlapping runs clear', async () => {
    await pushToTrader();

    await Promise.all([checkPushReceipts(now + HOUR_MS), checkPushReceipts(now + HOUR_MS)]);

    expect(await listUserPushTokens(tenant.trader.id)).toHaveLength(1);
    expect((await getPrivateCollection(tenant.tenantId, 'pushTickets').get()).size).toBe(0);
  });

  it('is detached by a signed-out device', async () => {
    await callCommand(null, 'detachPushToken', { token, userId: tenant.trader.id });

    await pushToTrader();

    expect(listPushes(token)).toEqual([]);
  });

  it("moves to the device's next user, in any company", async () => {
    await attachDevice((await createTestTenant()).admin, token);

    await pushToTrader();

    expect(listPushes(token)).toEqual([]);
  });

  it("survives the previous user's late detach request", async () => {
    await attachDevice(tenant.colleague, token);

    await callCommand(null, 'detachPushToken', { token, userId: tenant.trader.id });

    expect(await listUserPushTokens(tenant.colleague.id)).toHaveLength(1);
  });

  it('is one of at most ten for a user', async () => {
    for (let index = 0; index < 10; index++) await attachDevice(tenant.trader);

    expect(await listUserPushTokens(tenant.trader.id)).toHaveLength(10);
  });
});

describe('markNotificationsRead', () => {
  it("marks all of the caller's notifications and no others", async () => {
    await Promise.all([notifyMember(), notifyMember(), notifyMember(tenant.colleague)]);

    await callCommand(tenant.trader, 'markNotificationsRead', {});

    expect((await listNotifications()).filter(({ isRead }) => !isRead)).toMatchObject([
      { recipientId: tenant.colleague.id },
    ]);
  });

  it('marks only the named notification', async () => {
    await Promise.all([notifyMember(), notifyMember()]);
    const [{ id }] = await listNotifications();

    await callCommand(tenant.trader, 'markNotificationsRead', { notificationId: id });

    expect((await listNotifications()).filter(({ isRead }) => isRead)).toMatchObject([{ id }]);
  });

  it("returns not-found to an Admin of either company for a Trader's notification", async () => {
    await notifyMember();
    const [{ id }] = await listNotifications();

    for (const admin of [tenant.admin, (await createTestTenant()).admin])
      await expect(
        callCommand(admin, 'markNotificationsRead', { notificationId: id }),
      ).rejects.toMatchObject({ code: 'not-found' });
  });
});
