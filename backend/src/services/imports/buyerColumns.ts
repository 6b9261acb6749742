import { getBusinessDate } from '@tonnebook/shared/dates';
import type { Customer, Lead } from '@tonnebook/shared/records/crm';
import type { Member } from '@tonnebook/shared/records/team';
import { getCountryName } from '@tonnebook/shared/reference/countries';
import type { SheetColumn } from '../spreadsheets/sheet';

type BuyerRecord = Lead | Customer;

function buildTextColumn<Row>(
  header: string,
  getValue: (row: Row) => string | undefined,
): SheetColumn<Row> {
  return { header, type: 'text', getValue };
}

// The lead importer recognizes these headers, so an export can be imported again.
const CONTACT_COLUMNS: SheetColumn<BuyerRecord>[] = [
  buildTextColumn('Company', (buyer) => buyer.company),
  buildTextColumn('Contact', (buyer) => buyer.contactName),
  buildTextColumn('Email', (buyer) => buyer.email),
  buildTextColumn('Phone', (buyer) => buyer.phone),
  buildTextColumn('Country', (buyer) => getCountryName(buyer.country)),
];

export const LEAD_COLUMNS: SheetColumn<Lead>[] = [
  ...CONTACT_COLUMNS,
  buildTextColumn('Grades', (lead) => lead.grades.join('; ')),
  buildTextColumn('Status', (lead) => lead.status),
  buildTextColumn('Lost reason', (lead) => lead.lostReason),
  buildTextColumn('Notes', (lead) => lead.notes),
];

export const CUSTOMER_COLUMNS: SheetColumn<Customer>[] = [
  ...CONTACT_COLUMNS,
  buildTextColumn('Address', (customer) => customer.address),
  buildTextColumn('KYC', ({ kycStatus }) =>
    kycStatus === 'NotStarted' ? 'Not started' : kycStatus,
  ),
];

export function buildMetadataColumns(
  members: readonly Member[],
  timeZone: string,
): SheetColumn<BuyerRecord>[] {
  const memberNames = new Map(members.map(({ id, name }) => [id, name]));
  return [
    buildTextColumn('Owner', (buyer) => memberNames.get(buyer.ownerId)),
    {
      header: 'Added',
      type: 'date',
      getValue: (buyer) => getBusinessDate(buyer.createdAt, timeZone),
    },
  ];
}
