/** Invented deals with the customers of `crmBuyers.ts`. Prices are in USD unless stated. */
import type { CurrencyCode } from '@tonnebook/shared/values';
import { getDateDaysAgo } from './demoCompany';

export interface DemoDeal {
  company: string;
  /** The days since the contract date. */
  ageDays: number;
  /** Each line is shipped separately. */
  lines: [grade: string, containerCount: number, unitPrice: string][];
  currency?: CurrencyCode;
  advancePercent?: string;
  /** How the deal departs from being delivered on time and paid in full. */
  exception?:
    'unpaid' | 'partlyPaid' | 'lateArrival' | 'claim' | 'detention' | 'closedShort' | 'cancelled';
}

export const DESTINATION_PORTS: Record<string, string> = {
  BD: 'Chattogram',
  IN: 'Mundra',
  KR: 'Busan',
  MY: 'Port Klang',
  OM: 'Sohar',
  PK: 'Port Qasim',
  TH: 'Laem Chabang',
  TR: 'Aliaga',
  VN: 'Haiphong',
};

export const VESSELS = [
  'Gulf Heron',
  'Coral Meridian',
  'Northern Tern',
  'Amber Strait',
  'Sea Juniper',
];

/** Limits `ageDays` so that the date falls in the current month. */
function limitToCurrentMonth(ageDays: number): number {
  return Math.min(ageDays, Number(getDateDaysAgo(0).slice(8)) - 1);
}

// prettier-ignore
export const DEMO_DEALS: DemoDeal[] = [
  { company: 'Mundra Alloys', ageDays: 178, lines: [['Zorba', 3, '2080']] },
  { company: 'İzmir Çelik', ageDays: 169, lines: [['HMS 1&2 (80:20)', 10, '342']], currency: 'EUR' },
  { company: 'Klang Smelting', ageDays: 158, lines: [['Taint/Tabor', 4, '1890']] },
  { company: 'Karnaphuli Re-Rolling', ageDays: 149, lines: [['Shredded (210/211)', 12, '395']] },
  { company: 'Ulsan Copper', ageDays: 137, lines: [['Barley', 1, '8940']], advancePercent: '20' },
  { company: 'Siam Secondary Metals', ageDays: 126, lines: [['Zorba', 2, '2110'], ['Twitch', 2, '2290']], advancePercent: '10', exception: 'closedShort' },
  { company: 'Moradabad Metalcraft', ageDays: 118, lines: [['Honey', 1, '5720']], exception: 'partlyPaid' },
  { company: 'Qasim Motors', ageDays: 104, lines: [['Elmo', 3, '1140']], exception: 'detention' },
  { company: 'Gemlik Döküm', ageDays: 93, lines: [['P&S (231)', 8, '368']], currency: 'EUR' },
  { company: 'Qasim Motors', ageDays: 76, lines: [['Shelmo', 2, '1310']], exception: 'partlyPaid' },
  { company: 'Rajkot Castings', ageDays: 68, lines: [['Tense', 3, '1960']], exception: 'claim' },
  { company: 'Haiphong Wire', ageDays: 61, lines: [['Talon', 2, '2540']] },
  { company: 'Ulsan Copper', ageDays: 53, lines: [['Berry/Candy', 1, '8810']] },
  { company: 'Klang Smelting', ageDays: 44, lines: [['Tense', 2, '1985']], exception: 'unpaid' },
  { company: 'Karnaphuli Re-Rolling', ageDays: 36, lines: [['Shredded (210/211)', 10, '402']] },
  { company: 'Mundra Alloys', ageDays: 31, lines: [['Zorba', 3, '2150'], ['Birch/Cliff', 1, '8706.56']], advancePercent: '20' },
  { company: 'İzmir Çelik', ageDays: 29, lines: [['HMS 1&2 (80:20)', 10, '351']], currency: 'EUR', exception: 'lateArrival' },
  { company: 'Siam Secondary Metals', ageDays: 26, lines: [['Twitch', 2, '2330']] },
  { company: 'Sohar Lead Works', ageDays: 24, lines: [['Radio', 2, '1720']], advancePercent: '30', exception: 'partlyPaid' },
  { company: 'Rajkot Castings', ageDays: 21, lines: [['Troma', 2, '2410']] },
  { company: 'Ulsan Copper', ageDays: 17, lines: [['Barley', 1, '9150'], ['Berry/Candy', 1, '8960']], advancePercent: '20' },
  { company: 'Vapi Zinc Oxide', ageDays: 12, lines: [['Score', 2, '2190']], advancePercent: '20', exception: 'cancelled' },
  { company: 'Haiphong Wire', ageDays: 7, lines: [['Taste', 2, '2470']] },
  { company: 'Moradabad Metalcraft', ageDays: limitToCurrentMonth(4), lines: [['Ocean', 1, '5280']] },
  { company: 'Johor Extrusions', ageDays: limitToCurrentMonth(3), lines: [['Tata', 3, '2460']], advancePercent: '15' },
  { company: 'Gujranwala Cables', ageDays: limitToCurrentMonth(1), lines: [['Druid', 1, '4350']], advancePercent: '25' },
  { company: 'Ludhiana Forge', ageDays: 0, lines: [['Busheling (207)', 8, '428']] },
];
