export const METALS = ['copper', 'aluminium', 'nickel', 'zinc', 'lead', 'tin'] as const;
export type Metal = (typeof METALS)[number];

export const METAL_SYMBOLS: Record<Metal, string> = {
  copper: 'Cu',
  aluminium: 'Al',
  nickel: 'Ni',
  zinc: 'Zn',
  lead: 'Pb',
  tin: 'Sn',
};
