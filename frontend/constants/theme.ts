export type Tone = 'primary' | 'warning' | 'danger' | 'info' | 'copper' | 'violet' | 'neutral';

interface ToneColors {
  text: string;
  surface: string;
  /** For charts and bars. */
  fill: string;
}

export interface Theme {
  scheme: 'light' | 'dark';
  gradient: readonly [string, string, string];
  card: string;
  border: string;
  sheet: string;
  input: string;
  text: string;
  mutedText: string;
  onPrimary: string;
  tones: Record<Tone, ToneColors>;
}

export const LIGHT_THEME: Theme = {
  scheme: 'light',
  gradient: ['#F8FAFC', '#F1F5F9', '#E6EBF2'],
  card: '#FFFFFFEB',
  border: '#0F172A1F',
  sheet: '#FFFFFF',
  input: '#EEF2F7',
  text: '#0F172A',
  mutedText: '#475569',
  onPrimary: '#FFFFFF',
  tones: {
    primary: { text: '#047857', surface: '#D1FAE5', fill: '#10B981' },
    warning: { text: '#92400E', surface: '#FEF3C7', fill: '#F59E0B' },
    danger: { text: '#B91C1C', surface: '#FEE2E2', fill: '#EF4444' },
    info: { text: '#0369A1', surface: '#E0F2FE', fill: '#0EA5E9' },
    copper: { text: '#9A3412', surface: '#FFEDD5', fill: '#EA580C' },
    violet: { text: '#6D28D9', surface: '#EDE9FE', fill: '#8B5CF6' },
    neutral: { text: '#475569', surface: '#E2E8F0', fill: '#94A3B8' },
  },
};

/** The surface is `color` at 12% opacity. */
function buildDarkTone(color: string): ToneColors {
  return { text: color, surface: `${color}1F`, fill: color };
}

export const DARK_THEME: Theme = {
  scheme: 'dark',
  gradient: ['#0B0D24', '#1B1D45', '#14162F'],
  card: '#FFFFFF12',
  border: '#FFFFFF24',
  sheet: '#171938',
  input: '#FFFFFF14',
  text: '#F8FAFC',
  mutedText: '#B6C0D4',
  onPrimary: '#0B0D24',
  tones: {
    primary: buildDarkTone('#34D399'),
    warning: buildDarkTone('#FBBF24'),
    danger: buildDarkTone('#FCA5A5'),
    info: buildDarkTone('#7DD3FC'),
    copper: buildDarkTone('#FDBA74'),
    violet: buildDarkTone('#C4B5FD'),
    neutral: buildDarkTone('#B6C0D4'),
  },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { control: 12, card: 16, sheet: 24, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const NARROW_SCREEN_WIDTH = 370;
/** Keeps content readable on tablets and desktops. */
export const MAX_CONTENT_WIDTH = 640;

export const TEXT_VARIANTS = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: -0.2 },
  subheading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  input: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  smallStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
