import { html, type SafeHtml } from '@tonnebook/shared/html';

const CIRCLE = 'M12 3a9 9 0 100 18 9 9 0 000-18z';

/** Stroked paths on a 24 × 24 grid. */
const ICON_PATHS = {
  alert: `${CIRCLE}M12 7.5v5.5M12 16.5v.01`,
  back: 'M14.5 5l-7 7 7 7',
  chat: 'M12 3a9 9 0 00-7.8 13.5L3 21l4.6-1.2A9 9 0 1012 3zM9 8.5c0 3.5 3 6.5 6.5 6.5',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  clock: `${CIRCLE}M12 7v5l3.5 2`,
  document: 'M14 3H7a2 2 0 00-2 2v14a2 2 0 002 2h10a2 2 0 002-2V8l-5-5v5h5M9 13h6M9 17h4',
  ingots: 'M9.5 5h5l1.5 5.5H8zM4.5 13.5h5L11 19H3zM14.5 13.5h5L21 19h-8z',
  link: 'M10 17H8A5 5 0 018 7h2M14 7h2a5 5 0 010 10h-2M8.5 12h7',
  lock: 'M7 10h10a2 2 0 012 2v7a2 2 0 01-2 2H7a2 2 0 01-2-2v-7a2 2 0 012-2zM8 10V7a4 4 0 018 0v3',
  mail: 'M5 5h14a2 2 0 012 2v10a2 2 0 01-2 2H5a2 2 0 01-2-2V7a2 2 0 012-2zM6 8.5l6 4.5 6-4.5',
  phone: 'M5 4h4l2 5-2.5 1.5a11 11 0 005 5L15 13l5 2v4a2 2 0 01-2 2A16 16 0 013 6a2 2 0 012-2z',
  pin: 'M12 21s7-6.5 7-11.5a7 7 0 00-14 0C5 14.5 12 21 12 21zM12 7a2.5 2.5 0 100 5 2.5 2.5 0 000-5z',
  upload: 'M12 15V4M7.5 8.5L12 4l4.5 4.5M4 15v3a2 2 0 002 2h12a2 2 0 002-2v-3',
};

export type PageIcon = keyof typeof ICON_PATHS;

export function renderIcon(icon: PageIcon): SafeHtml {
  return html`<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_PATHS[icon]}" /></svg>`;
}
