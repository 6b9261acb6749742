import { html, type SafeHtml } from '@tonnebook/shared/html';

/** The x and y of each ingot in a three-row pyramid. */
const INGOT_POSITIONS = [
  [312, 380],
  [508, 380],
  [704, 380],
  [410, 288],
  [606, 288],
  [508, 196],
];

function renderIngot([x, y]: number[]): SafeHtml {
  return html`<g transform="translate(${x} ${y})">
    <path d="M22 0h140l22 80H0z" fill="url(#metal)" />
    <path d="M22 0h140l3 11H19z" fill="#FFFFFF" />
    <path
      d="M64 30h56l6 26H58z"
      fill="none"
      stroke="#0F172A"
      stroke-opacity=".14"
      stroke-width="3"
    />
  </g>`;
}

/** Stands in for a photo. It has no text, because the Functions runtime guarantees no fonts. */
export function buildIngotIllustration(accentColor: string): Buffer {
  const svg = html`<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="630">
    <linearGradient id="metal" x2="0.4" y2="1">
      <stop stop-color="#F8FAFC" />
      <stop offset="1" stop-color="#B6C0D4" />
    </linearGradient>
    <radialGradient id="vignette" r="0.75">
      <stop stop-color="#FFFFFF" stop-opacity=".16" />
      <stop offset="1" stop-color="#0B0D24" stop-opacity=".62" />
    </radialGradient>
    <rect width="1200" height="630" fill="${accentColor}" />
    <rect width="1200" height="630" fill="url(#vignette)" />
    <g fill="none" stroke="#FFFFFF" stroke-opacity=".09" stroke-width="2">
      ${[360, 460, 560].map((radius) => html`<circle cx="600" cy="340" r="${radius}" />`)}
    </g>
    <ellipse cx="600" cy="466" rx="330" ry="14" fill="#0B0D24" opacity=".28" />
    ${INGOT_POSITIONS.map(renderIngot)}
  </svg>`;
  return Buffer.from(svg.markup);
}
