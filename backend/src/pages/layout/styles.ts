import { buildReadableColor } from './accentColors';

/** The surfaces with the least contrast that accent text appears on. */
const LIGHT_TINTED_SURFACE = '#DDE3EA';
const DARK_TINTED_SURFACE = '#454868';

const BASE_STYLES = `
:root{color-scheme:light dark;--top:#F8FAFC;--middle:#F1F5F9;--bottom:#E6EBF2;--card:#FFFFFFEB;--bar:#FFF;--border:#0F172A1F;--input:#EEF2F7;--text:#0F172A;--muted:#475569;--on-accent:#FFF;--success:#047857;--warning:#92400E;--danger:#B91C1C;--success-surface:#D1FAE5;--warning-surface:#FEF3C7;--danger-surface:#FEE2E2}
@media(prefers-color-scheme:dark){:root{--top:#0B0D24;--middle:#1B1D45;--bottom:#14162F;--card:#FFFFFF12;--bar:#171938;--border:#FFFFFF24;--input:#FFFFFF14;--text:#F8FAFC;--muted:#B6C0D4;--on-accent:#0B0D24;--success:#34D399;--warning:#FBBF24;--danger:#FCA5A5;--success-surface:#34D3991F;--warning-surface:#FBBF241F;--danger-surface:#FCA5A51F}}
*{box-sizing:border-box;margin:0;min-width:0}
[hidden]{display:none!important}
html{background:var(--bottom);-webkit-text-size-adjust:100%}
body{display:flex;flex-direction:column;min-height:100vh;border-top:4px solid var(--accent);background:linear-gradient(var(--top),var(--middle),var(--bottom));color:var(--text);font:1rem/1.5 -apple-system,BlinkMacSystemFont,"Segoe UI",Roboto,Helvetica,Arial,sans-serif;overflow-wrap:anywhere}
body>header,main,body>footer{width:100%;max-width:560px;margin:0 auto;padding:16px}
.wide>*{max-width:1040px}
main{flex:1;padding-top:8px}
body>footer{padding:24px 16px 32px;color:var(--muted);font-size:.8125rem;text-align:center}
h1{font-size:1.75rem;line-height:1.2;letter-spacing:-.02em}
h2{font-size:1.125rem;line-height:1.3}
a{color:var(--accent)}
ul,ol{padding:0;list-style:none}
svg{flex:none;width:20px;height:20px;fill:none;stroke:currentColor;stroke-width:1.75;stroke-linecap:round;stroke-linejoin:round}
:focus-visible{outline:2px solid var(--accent);outline-offset:2px}
.brand{display:flex;align-items:center;gap:12px;color:inherit;font-size:1.125rem;font-weight:700;line-height:1.2;text-decoration:none}
.brand img{flex:none;height:44px;max-width:min(140px,28vw);padding:4px;border-radius:12px;background:#FFF;object-fit:contain}
.monogram{display:grid;flex:none;place-items:center;width:44px;height:44px;border-radius:12px;background:var(--accent);color:var(--on-accent);font-size:1rem}
.stack{display:flex;flex-direction:column;gap:16px}
.stack.tight{gap:8px}
.card{padding:16px;border:1px solid var(--border);border-radius:16px;background:var(--card)}
.muted{color:var(--muted)}
.small{font-size:.8125rem}
.multiline{white-space:pre-line}
.accent{background:var(--accent-surface);color:var(--accent)}
.success{background:var(--success-surface);color:var(--success)}
.warning{background:var(--warning-surface);color:var(--warning)}
.danger{background:var(--danger-surface);color:var(--danger)}
.notice{display:flex;gap:8px;padding:12px;border-radius:12px;font-size:.9375rem;font-weight:600;line-height:20px}
.button{display:flex;align-items:center;justify-content:center;gap:8px;min-height:52px;padding:8px 16px;border:0;border-radius:12px;background:var(--accent);color:var(--on-accent);font:inherit;font-weight:700;line-height:1.2;text-align:center;text-decoration:none;cursor:pointer}
.button.secondary{background:var(--accent-surface);color:var(--accent)}
a:active,button:active,.button:disabled{opacity:.65}
.field{display:flex;flex-direction:column;gap:4px}
.field label{color:var(--muted);font-size:.8125rem;font-weight:600}
.field input,.field textarea{width:100%;min-height:48px;padding:11px 12px;border:1px solid var(--border);border-radius:12px;background:var(--input);color:inherit;font:inherit;resize:vertical}
.field :focus-visible{outline-offset:-1px}
.field [aria-invalid=true]{border-color:var(--danger)}
.error{color:var(--danger);font-size:.8125rem;font-weight:600}
.message{align-items:center;margin-top:24px;padding:32px 24px;text-align:center}
.message .button{align-self:stretch}
.emblem{display:grid;flex:none;place-items:center;width:100px;height:100px;border-radius:50%}
.emblem svg{width:44px;height:44px;stroke-width:1.5}`;

/** Returns the style sheet of every page, with `accentColor` adapted to both themes. */
export function buildBaseStyles(accentColor: string): string {
  const lightAccent = buildReadableColor(accentColor, LIGHT_TINTED_SURFACE);
  const darkAccent = buildReadableColor(accentColor, DARK_TINTED_SURFACE);
  return `${BASE_STYLES}
:root{--accent:${lightAccent};--accent-surface:${lightAccent}1A}
@media(prefers-color-scheme:dark){:root{--accent:${darkAccent};--accent-surface:${darkAccent}1F}}`;
}
