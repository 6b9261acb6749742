import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { insertCustomer } from '../../../dev/fixtures/crm';
import { enterExchangeRate, enterPrices } from '../../../dev/fixtures/prices';
import {
  buildLmeLine,
  buildQuotationInput,
  createQuotation,
} from '../../../dev/fixtures/quotations';
import { insertLead } from '../../../dev/fixtures/records';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';

const now = Date.parse('2026-03-02T08:00:00Z');
const lines = [buildLmeLine('Copper', '20', '80')];

let tenant: TestTenant;
let lead;

beforeEach(async () => {
  tenant = await createTestTenant();
  lead = await insertLead(tenant.trader);
});

describe('createQuotation', () => {
  it('gives 12 simultaneous quotations 12 consecutive numbers', async () => {
    const quotations = await Promise.all(
      Array.from({ length: 12 }, () => createQuotation(tenant.trader, lead, { now })),
    );

    expect(quotations.map(({ number }) => number).sort()).toEqual(
      Array.from({ length: 12 }, (_, index) => `QT-2026-${String(index + 1).padStart(4, '0')}`),
    );
  });

  it('creates one quotation when the operation is replayed', async () => {
    const input = buildQuotationInput(lead);
    const options = { operationId: randomUUID() };

    const firstResult = await callCommand(tenant.trader, 'createQuotation', input, options);
    const secondResult = await callCommand(tenant.trader, 'createQuotation', input, options);

    expect(secondResult).toEqual(firstResult);
    expect(await tenant.records.listRecords({ collection: 'quotations' })).toHaveLength(1);
  });

  it('stores the LME price, its date and the exchange rate on the line', async () => {
    const rate = { fromCurrency: 'EUR', toCurrency: 'USD', rate: '1.0776', date: '2026-03-01' };
    await enterPrices(tenant.admin, { copper: '9000' }, { now });
    await enterExchangeRate(tenant.admin, rate);

    const quotation = await createQuotation(tenant.trader, lead, { lines, currency: 'EUR', now });

    expect(quotation).toMatchObject({
      total: '133630.20',
      lines: [
        {
          unitPrice: '6681.51',
          lme: { lmePrice: '9000.00', priceDate: '2026-03-02', exchangeRate: rate },
        },
      ],
    });
  });

  it("does not use another company's LME price", async () => {
    await enterPrices((await createTestTenant()).admin, { copper: '9000' });

    await expect(createQuotation(tenant.trader, lead, { lines })).rejects.toMatchObject({
      code: 'lme-price-missing',
    });
  });

  it('does not default a missing exchange rate to 1', async () => {
    await enterPrices(tenant.admin, { copper: '9000' });

    await expect(
      createQuotation(tenant.trader, lead, { lines, currency: 'EUR' }),
    ).rejects.toMatchObject({ code: 'usd-rate-missing' });
  });

  it('rejects a validity date that has passed in company time', async () => {
    const result = createQuotation(tenant.trader, lead, {
      validUntil: '2026-03-02',
      now: Date.parse('2026-03-02T20:00:00Z'),
    });

    await expect(result).rejects.toMatchObject({ code: 'validity-in-past' });
  });

  it("gives a Manager's quotation to the owner of the buyer", async () => {
    const quotation = await createQuotation(tenant.manager, lead);

    expect(quotation.traderId).toBe(tenant.trader.id);
  });

  it("copies a customer's address", async () => {
    const customer = await insertCustomer(tenant.trader, { address: 'Plot 14, Mundra SEZ' });

    expect(await createQuotation(tenant.trader, customer)).toMatchObject({
      leadId: null,
      customerId: customer.id,
      buyerContact: { address: 'Plot 14, Mundra SEZ' },
    });
  });
});
