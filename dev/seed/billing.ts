import { isValidContainerNumber } from '@tonnebook/shared/containerNumber';
import type { ShipmentInput } from '@tonnebook/shared/deals/shipmentInput';
import { subtractMoney } from '@tonnebook/shared/money';
import type { Contract } from '@tonnebook/shared/records/contract';
import type { Customer } from '@tonnebook/shared/records/crm';
import type { Shipment } from '@tonnebook/shared/records/shipment';
import type { Member } from '@tonnebook/shared/records/team';
import type { Instant } from '@tonnebook/shared/values';
import { markOverdueReceivables } from '../../backend/src/jobs/markOverdueReceivables';
import { callCommand } from '../fixtures/commands';
import {
  advanceShipment,
  createContract,
  createCreditNote,
  createManualReceivable,
  createPayment,
  createShipment,
} from '../fixtures/deals';
import { getDateDaysAgo, getInstantDaysAgo, type DemoCompany } from './demoCompany';
import { DEMO_DEALS, DESTINATION_PORTS, VESSELS, type DemoDeal } from './demoDeals';

const CONTAINER_TONNES = 25;
const DAYS_BETWEEN_SHIPMENTS = 10;
/** The days from the contract date to each event of its first shipment. */
const EVENT_DAYS = {
  planned: 2,
  advancePaid: 4,
  loaded: 6,
  shipped: 8,
  delivered: 26,
  paid: 30,
  settled: 34,
};
const UNPAID_REMAINDER = '18500';

type DealEvent = (now: Instant) => Promise<unknown>;

interface DealContext extends DemoCompany {
  deal: DemoDeal;
  customer: Customer;
  trader: Member;
  /** Runs `event` on the day `ageDays` ago. An event in the future never runs. */
  scheduleEvent(ageDays: number, event: DealEvent): void;
}

function buildContainerRows(
  serial: number,
  lineIndex: number,
  count: number,
): ShipmentInput['containerRows'] {
  return Array.from({ length: count }, (_value, rowIndex) => {
    const rowSerial = serial * 20 + rowIndex;
    const prefix = `GMFU${300_000 + ((rowSerial * 7919) % 600_000)}`;
    const tareKg = 2200 + (rowSerial % 9) * 10;
    return {
      number: [...'0123456789'].map((digit) => prefix + digit).find(isValidContainerNumber) ?? '',
      seal: String(48_000 + rowSerial).padStart(7, '0'),
      lineIndex: String(lineIndex),
      grossKg: String(tareKg + CONTAINER_TONNES * 1000 + ((rowSerial * 37) % 90) * 20 - 900),
      tareKg: String(tareKg),
    };
  });
}

async function payReceivable(
  { records, trader, deal }: DealContext,
  receivableId: string | null,
  now: Instant,
): Promise<void> {
  if (!receivableId || deal.exception === 'unpaid') return;
  const { balance, number } = await records.getRecord('receivables', receivableId);
  const bankCharge = String((deal.ageDays % 3) * 20);
  const settledAmount = subtractMoney(
    balance,
    deal.exception === 'partlyPaid' ? UNPAID_REMAINDER : '0',
  );
  const reference = `TT ${8800 + deal.ageDays}-${number.slice(-3)}`;
  await createPayment(trader, receivableId, {
    amount: subtractMoney(settledAmount, bankCharge),
    bankCharge,
    reference,
    now,
  });
}

async function applyException(
  { manager, deal }: DealContext,
  { id, contractId }: Shipment,
  now: Instant,
): Promise<void> {
  if (deal.exception === 'claim')
    await createCreditNote(manager, id, {
      amount: '2940',
      reason: '1.5 t of iron attachments',
      now,
    });
  if (deal.exception === 'detention')
    await createManualReceivable(manager, contractId, { amount: '1260', now });
  if (deal.exception === 'closedShort')
    await callCommand(manager, 'closeContractShort', { contractId }, { now });
}

async function seedShipment(
  context: DealContext,
  contract: Contract,
  lineIndex: number,
  now: Instant,
): Promise<void> {
  const { deal, trader, scheduleEvent } = context;
  const ageDays = deal.ageDays - lineIndex * DAYS_BETWEEN_SHIPMENTS;
  const serial = deal.ageDays * 2 + lineIndex;
  const { id } = await createShipment(trader, contract.id, {
    containerRows: buildContainerRows(serial, lineIndex, deal.lines[lineIndex]?.[1] ?? 1),
    vessel: VESSELS[serial % VESSELS.length],
    blNumber: `JEA${209_000 - serial * 13}`,
    etd: getDateDaysAgo(ageDays - EVENT_DAYS.shipped),
    eta: getDateDaysAgo(ageDays - EVENT_DAYS.delivered),
    now,
  });
  scheduleEvent(ageDays - EVENT_DAYS.loaded, (time) =>
    advanceShipment(trader, id, 'Loaded', { now: time }),
  );
  scheduleEvent(ageDays - EVENT_DAYS.shipped, (time) =>
    advanceShipment(trader, id, 'Shipped', { now: time }),
  );
  if (deal.exception === 'lateArrival') return;
  scheduleEvent(ageDays - EVENT_DAYS.delivered, async (deliveryTime) => {
    const shipment = await advanceShipment(trader, id, 'Delivered', { now: deliveryTime });
    scheduleEvent(ageDays - EVENT_DAYS.paid, (time) =>
      payReceivable(context, shipment.receivableId, time),
    );
    scheduleEvent(ageDays - EVENT_DAYS.settled, (time) => applyException(context, shipment, time));
  });
}

async function seedContract(context: DealContext, now: Instant): Promise<void> {
  const { deal, customer, trader, scheduleEvent } = context;
  const { ageDays, exception, currency = 'USD', advancePercent = '0' } = deal;
  const contract = await createContract(trader, {
    source: { collection: 'customers', id: customer.id },
    currency,
    lines: deal.lines.map(([grade, containerCount, unitPrice]) => ({
      grade,
      unitPrice,
      tonnes: String(containerCount * CONTAINER_TONNES),
    })),
    terms: {
      incoterm: ageDays % 3 === 0 ? 'CIF' : 'CFR',
      loadingPort: 'Jebel Ali',
      destinationPort: DESTINATION_PORTS[customer.country] ?? '',
      shipmentWindowEnd: getDateDaysAgo(ageDays - 30),
      advancePercent,
    },
    now,
  });
  if (exception === 'cancelled') {
    scheduleEvent(ageDays - EVENT_DAYS.advancePaid, (time) =>
      callCommand(trader, 'cancelContract', { contractId: contract.id }, { now: time }),
    );
    return;
  }
  scheduleEvent(ageDays - EVENT_DAYS.advancePaid, (time) =>
    payReceivable(context, contract.proformaId, time),
  );
  const shippedLines = exception === 'closedShort' ? deal.lines.slice(0, 1) : deal.lines;
  for (const lineIndex of shippedLines.keys()) {
    scheduleEvent(ageDays - lineIndex * DAYS_BETWEEN_SHIPMENTS - EVENT_DAYS.planned, (time) =>
      seedShipment(context, contract, lineIndex, time),
    );
  }
}

/** Replays six months of trade day by day, so that document numbers follow their dates. */
export async function seedBilling(company: DemoCompany): Promise<void> {
  const customers = await company.records.listRecords({ collection: 'customers' });
  const eventsByAge = new Map<number, DealEvent[]>();
  const scheduleEvent = (ageDays: number, event: DealEvent): void => {
    eventsByAge.set(ageDays, [...(eventsByAge.get(ageDays) ?? []), event]);
  };

  for (const deal of DEMO_DEALS) {
    const customer = customers.find((candidate) => candidate.company === deal.company);
    const trader = company.traders.find(({ id }) => id === customer?.ownerId);
    if (!customer || !trader) throw new Error(`No Trader owns a customer named ${deal.company}`);
    scheduleEvent(deal.ageDays, (now) =>
      seedContract({ ...company, deal, customer, trader, scheduleEvent }, now),
    );
  }
  for (let ageDays = Math.max(...eventsByAge.keys()); ageDays >= 0; ageDays--) {
    for (const runEvent of eventsByAge.get(ageDays) ?? [])
      await runEvent(getInstantDaysAgo(ageDays));
  }
  await markOverdueReceivables(Date.now());
}
