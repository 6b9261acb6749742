/** Incoterms 2020, with the usual terms of container scrap first. */
export const INCOTERMS = [
  'CFR',
  'CIF',
  'FOB',
  'FAS',
  'EXW',
  'FCA',
  'CPT',
  'CIP',
  'DAP',
  'DPU',
  'DDP',
] as const;
export type Incoterm = (typeof INCOTERMS)[number];

export function isIncoterm(code: string): boolean {
  return INCOTERMS.some((incoterm) => incoterm === code);
}

/** `'CFR', 'Mundra'` → `CFR Mundra`. Either part can be the empty string. */
export function formatDeliveryTerms(incoterm: string, port: string): string {
  return `${incoterm} ${port}`.trim();
}
