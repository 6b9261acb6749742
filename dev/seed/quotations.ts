import { expireQuotations } from '../../backend/src/jobs/expireQuotations';
import {
  buildFixedLine,
  buildLmeLine,
  createQuotation,
  type QuotationOptions,
} from '../fixtures/quotations';
import { getDateDaysAgo, getInstantDaysAgo, type DemoCompany } from './demoCompany';

const VALIDITY_DAYS = 3;
const CONTAINER_NOTES = 'Loose in 20 ft containers, shipped within 30 days of the advance.';

type DemoQuotation = [company: string, port: string, ageDays: number, options: QuotationOptions];

/** Oldest first. Only today's are LME-linked, because a line takes the latest price. */
const DEMO_QUOTATIONS: DemoQuotation[] = [
  ['Gimhae Aluminium', 'Busan', 42, { lines: [buildFixedLine('Taldon', '40', '1980')] }],
  ['Hazira Conductors', 'Hazira', 31, { lines: [buildFixedLine('Talon', '22', '2640')] }],
  ['Öz Metal', 'Aliaga', 18, { lines: [buildFixedLine('HMS 1&2 (80:20)', '500', '362')] }],
  ['Selangor Recovery', 'Port Klang', 14, { lines: [buildFixedLine('Zorba 95/2', '50', '2190')] }],
  [
    'Selangor Recovery',
    'Port Klang',
    2,
    {
      status: 'Accepted',
      lines: [buildFixedLine('Zorba 95/2', '75', '2150'), buildFixedLine('Zurik', '25', '1340')],
    },
  ],
  [
    'Sialkot Stainless',
    'Karachi',
    2,
    { lines: [buildFixedLine('Sabot', '48', '1285'), buildFixedLine('Ultra', '22', '1110')] },
  ],
  ['Öz Metal', 'Aliaga', 1, { lines: [buildFixedLine('HMS 1&2 (80:20)', '750', '355')] }],
  ['Kandla Metal Refiners', 'Kandla', 0, { lines: [buildLmeLine('Birch/Cliff', '25', '92.5')] }],
  [
    'Ulsan Copper',
    'Busan',
    0,
    {
      incoterm: 'CIF',
      lines: [
        buildLmeLine('Barley', '40', '98', { discountUsd: '25' }),
        buildLmeLine('Berry/Candy', '20', '96.5'),
      ],
    },
  ],
  [
    'Bursa Bakır',
    'Gemlik',
    0,
    { status: 'Draft', currency: 'EUR', lines: [buildLmeLine('Clove', '24', '97')] },
  ],
  [
    'Jamnagar Brass',
    'Mundra',
    0,
    {
      status: 'Draft',
      lines: [buildLmeLine('Honey', '50', '63.5'), buildFixedLine('Zorba', '25', '2150')],
    },
  ],
];

export async function seedQuotations({ traders, records }: DemoCompany): Promise<void> {
  const leads = await records.listRecords({ collection: 'leads' });
  for (const [index, [company, port, ageDays, options]] of DEMO_QUOTATIONS.entries()) {
    const lead = leads.find((candidate) => candidate.company === company);
    const trader = traders.find(({ id }) => id === lead?.ownerId);
    if (!lead || !trader) throw new Error(`No Trader owns a lead with company ${company}`);
    await createQuotation(trader, lead, {
      status: 'Sent',
      port,
      advancePercent: '20',
      notes: CONTAINER_NOTES,
      validUntil: getDateDaysAgo(ageDays - VALIDITY_DAYS),
      now: getInstantDaysAgo(ageDays, 9 + index / 4),
      ...options,
    });
  }
  await expireQuotations(Date.now());
}
