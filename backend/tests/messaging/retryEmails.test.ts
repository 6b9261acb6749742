import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tonnebook/shared/dates';
import * as logger from 'firebase-functions/logger';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { listEmails, waitForEmail } from '../../../dev/fixtures/inbox';
import { runWithFailingSmtp } from '../../../dev/fixtures/smtpFailure';
import {
  createTestTenant,
  generateEmailAddress,
  type TestTenant,
} from '../../../dev/fixtures/testTenant';
import { retryEmails } from '../../src/jobs/retryEmails';
import { sendEmail } from '../../src/services/email/sendEmail';
import { transmitEmail } from '../../src/services/email/smtp';
import { getPrivateCollection } from '../../src/services/references';
import { buildPdf } from '../company/mediaFixtures';

vi.mock('firebase-functions/logger', () => ({ warn: vi.fn(), error: vi.fn() }));
vi.mock('../../src/services/email/smtp', { spy: true });

const LINK_TOKEN = 'secret-link-token';
const LINK_MESSAGE = {
  button: { label: 'Open', url: `https://pages.example/kyc/${LINK_TOKEN}` },
  paragraphs: [`Or enter ${LINK_TOKEN}`],
  code: LINK_TOKEN,
  containsSecret: true,
};

const now = Date.now();
let tenant: TestTenant;
let recipientEmail: string;
beforeEach(async () => {
  tenant = await createTestTenant();
  recipientEmail = generateEmailAddress('buyer');
});
afterEach(() => vi.unstubAllEnvs());

async function sendMessage(overrides = {}) {
  const { tenantId, trader, records } = tenant;
  const context = {
    tenantId,
    actorId: trader.id,
    now,
    member: trader,
    tenant: await records.getRecord('tenants', tenantId),
    operationId: randomUUID(),
  };
  return sendEmail(context, {
    to: recipientEmail,
    subject: 'Offer',
    paragraphs: ['75 t'],
    ...overrides,
  });
}

function sendFailingMessage(responseCode: number | null, overrides = {}) {
  return runWithFailingSmtp(responseCode, () => sendMessage(overrides));
}

async function getLog() {
  return (await tenant.records.listRecords({ collection: 'emailLogs' }))[0];
}

async function readStoredBytes() {
  const { docs } = await getPrivateCollection(tenant.tenantId, 'fileChunks').get();
  return Buffer.concat(docs.map((snapshot) => snapshot.get('bytes')));
}

describe('a failed email', () => {
  it.each([
    [null, 'unreachable', now + MINUTE_MS],
    [451, 'deferred', now + MINUTE_MS],
    [550, 'addressRejected', null],
  ])('with SMTP reply %s is logged as %s', async (responseCode, failure, nextAttemptAt) => {
    await sendFailingMessage(responseCode);

    expect(await getLog()).toMatchObject({
      status: 'Failed',
      sentAt: null,
      failure,
      nextAttemptAt,
    });
  });

  it.each([
    [550, 1],
    [451, 0],
  ])(
    'with SMTP reply %i gives the sender %i notifications',
    async (responseCode, expectedCount) => {
      const { id } = await sendFailingMessage(responseCode);

      expect(await tenant.records.listRecords({ collection: 'notifications' })).toMatchObject(
        Array(expectedCount).fill({
          recipientId: tenant.trader.id,
          link: { collection: 'emailLogs', id },
        }),
      );
    },
  );

  it('keeps its link token out of Firestore and the function log', async () => {
    await sendFailingMessage(451, LINK_MESSAGE);

    const storedBytes = await readStoredBytes();
    expect(storedBytes.length).toBeGreaterThan(0);
    expect(storedBytes.includes(LINK_TOKEN)).toBe(false);
    expect(JSON.stringify([await getLog(), vi.mocked(logger.warn).mock.calls])).not.toContain(
      LINK_TOKEN,
    );
  });

  it('is not stored at all when it holds only a one-time code', async () => {
    await sendFailingMessage(451, { code: '123456', containsSecret: true });

    expect(await readStoredBytes()).toHaveLength(0);
    expect(await getLog()).toMatchObject({ body: null, nextAttemptAt: null, retryExpiresAt: null });
  });
});

describe('the retry job', () => {
  it('waits for the retry time', async () => {
    await sendFailingMessage(451);

    await retryEmails(now + MINUTE_MS - 1);

    expect(await getLog()).toMatchObject({ status: 'Failed', attemptCount: 1 });
  });

  it('sends the original link and attachment, then deletes the stored copy', async () => {
    const file = {
      fileName: 'Q-1.pdf',
      mimeType: 'application/pdf',
      base64: buildPdf(2_000_000).toString('base64'),
    };
    await sendFailingMessage(451, { ...LINK_MESSAGE, attachments: [file] });

    await retryEmails(now + MINUTE_MS);

    expect(await waitForEmail(recipientEmail)).toMatchObject({
      text: expect.stringContaining(LINK_MESSAGE.button.url),
      attachments: [{ filename: 'Q-1.pdf' }],
    });
    expect(await readStoredBytes()).toHaveLength(0);
  });

  it('sends once when runs overlap', async () => {
    await sendFailingMessage(451);

    await Promise.all([retryEmails(now + MINUTE_MS), retryEmails(now + MINUTE_MS)]);

    await waitForEmail(recipientEmail);
    expect(await listEmails(recipientEmail)).toHaveLength(1);
    expect(await getLog()).toMatchObject({ status: 'Sent', attemptCount: 2, failure: null });
  });

  it('takes over an attempt that stopped halfway, once its lease expires', async () => {
    vi.mocked(transmitEmail).mockRejectedValueOnce(new Error('The instance was terminated'));
    await expect(sendMessage()).rejects.toThrow('terminated');

    await retryEmails(now + 9 * MINUTE_MS);
    expect(await getLog()).toMatchObject({ status: 'Queued' });
    await retryEmails(now + 10 * MINUTE_MS);

    expect(await getLog()).toMatchObject({ status: 'Sent' });
  });

  it('stops after six attempts', async () => {
    await runWithFailingSmtp(451, async () => {
      await sendMessage();
      for (let runIndex = 1; runIndex <= 7; runIndex++)
        await retryEmails(now + runIndex * 5 * HOUR_MS);
    });

    expect(await getLog()).toMatchObject({
      status: 'Failed',
      attemptCount: 6,
      nextAttemptAt: null,
    });
  });

  it('deletes the stored copy after seven days', async () => {
    const { id } = await sendFailingMessage(550);

    await retryEmails(now + 7 * DAY_MS);

    expect(await readStoredBytes()).toHaveLength(0);
    await expect(callCommand(tenant.trader, 'retryEmail', { emailId: id })).rejects.toMatchObject({
      code: 'email-not-retryable',
    });
  });

  it('gives up on an email that was encrypted with a previous key', async () => {
    await sendFailingMessage(451);
    vi.stubEnv('MEDIA_SIGNING_KEY', 'rotated-key');

    await retryEmails(now + MINUTE_MS);

    expect(await getLog()).toMatchObject({
      status: 'Failed',
      nextAttemptAt: null,
      retryExpiresAt: null,
    });
  });
});

describe('retryEmail', () => {
  it('sends a permanently failed email once, however often it is called', async () => {
    const { id } = await sendFailingMessage(550);
    const retryEmail = () => callCommand(tenant.trader, 'retryEmail', { emailId: id });

    await Promise.all([retryEmail(), retryEmail()]);

    expect(await retryEmail()).toEqual({ id, status: 'Sent' });
    await waitForEmail(recipientEmail);
    expect(await listEmails(recipientEmail)).toHaveLength(1);
  });
});
