import { HOUR_MS } from '@tonnebook/shared/dates';
import type { Customer } from '@tonnebook/shared/records/crm';
import { getCountryName } from '@tonnebook/shared/reference/countries';
import { callCommand } from '../fixtures/commands';
import { drawCertificate, submitKyc } from '../fixtures/kyc';
import { insertOffer, insertPublicOffer } from '../fixtures/offers';
import { drawScrapPicture } from '../fixtures/scrapPictures';
import { getInstantDaysAgo, type DemoCompany } from './demoCompany';
import { DEMO_OFFERS } from './demoOffers';

/** The KYC outcome of each customer, newest first. Any further customer is approved. */
const KYC_OUTCOMES = ['Submitted', 'Sent', 'NotStarted', 'Rejected'] as const;

async function seedOffers({ admin, traders }: DemoCompany): Promise<void> {
  for (const [index, { material, photoCount, ...input }] of DEMO_OFFERS.entries()) {
    const traderIndex = index % traders.length;
    const images = await Promise.all(
      Array.from({ length: photoCount }, (_, photoIndex) =>
        drawScrapPicture(material, `${input.title}:${photoIndex}`),
      ),
    );
    await (input.isPublic ? insertPublicOffer : insertOffer)(traders[traderIndex] ?? admin, {
      ...input,
      images,
      // Ofcom reserves this range for fiction.
      contactPhone: `+44 7700 90010${traderIndex}`,
      now: getInstantDaysAgo(1 + index * 2),
    });
  }
}

async function seedKycCase(
  { admin, manager }: DemoCompany,
  customer: Customer,
  index: number,
): Promise<void> {
  const outcome = KYC_OUTCOMES[index] ?? 'Approved';
  const startedAt = outcome === 'Approved' ? 0 : getInstantDaysAgo(index + 1);
  const now = Math.min(Math.max(startedAt, customer.createdAt + HOUR_MS), Date.now());
  if (outcome === 'NotStarted') return;
  if (outcome === 'Sent') {
    await callCommand(admin, 'sendKycLink', { customerId: customer.id }, { now });
    return;
  }

  const details = {
    registrationNumber: `${customer.country}-${480_113 + index * 7919}`,
    taxId: `${customer.country}${100_482_117 + index * 104_729}`,
    address:
      customer.address ||
      `Plot ${index + 11}, Industrial Area, ${getCountryName(customer.country)}`,
    bankName: index % 2 === 0 ? 'Harbour Mercantile Bank' : 'Meridian Trade Bank',
  };
  const files = await Promise.all(
    ['Trade licence', 'Tax certificate'].map((title) => drawCertificate(title, customer.company)),
  );
  const review = await submitKyc(admin, customer, { details, files, now });
  if (outcome === 'Approved') await callCommand(manager, 'approveKyc', review, { now });
  if (outcome === 'Rejected') {
    const reason = 'The trade licence has expired. Please upload the renewed one.';
    await callCommand(manager, 'rejectKyc', { ...review, reason }, { now });
  }
}

export async function seedPortal(company: DemoCompany): Promise<void> {
  await seedOffers(company);
  const customers = await company.records.listRecords({
    collection: 'customers',
    orderBy: [['createdAt', 'desc']],
  });
  const unverifiedCustomers = customers.filter(({ kycStatus }) => kycStatus === 'NotStarted');
  for (const [index, customer] of unverifiedCustomers.entries())
    await seedKycCase(company, customer, index);
}
