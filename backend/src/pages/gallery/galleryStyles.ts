const COMMON_STYLES = `
main img{display:block;width:100%;aspect-ratio:4/3;background:var(--input);object-fit:cover}
.spread{display:flex;align-items:center;justify-content:space-between;gap:16px}
.spread>b,dt{flex:none}
.tag{display:inline-block;padding:3px 10px;border-radius:14px;font-size:.8125rem;font-weight:700}
.price{font-weight:700;font-variant-numeric:tabular-nums;letter-spacing:-.01em}`;

export const GALLERY_STYLES = `${COMMON_STYLES}
.pills{display:flex;gap:8px;margin:-4px -16px;padding:4px 16px;overflow-x:auto}
.pills a{display:flex;flex:none;align-items:center;min-height:44px;padding:0 16px;border:1px solid var(--border);border-radius:22px;background:var(--card);color:inherit;font-size:.9375rem;font-weight:600;text-decoration:none}
.pills [aria-current]{border-color:var(--accent);background:var(--accent);color:var(--on-accent)}
.offers{display:grid;grid-template-columns:repeat(auto-fill,minmax(min(100%,280px),1fr));gap:16px}
.offer{display:flex;flex-direction:column;padding:0;overflow:hidden;color:inherit;text-decoration:none}
.offer:hover{border-color:var(--accent)}
.offer img{aspect-ratio:16/9}
.offer>div{flex:1;padding:16px}
.port{display:flex;gap:4px;margin-bottom:4px;font-size:.9375rem;line-height:20px}
.offer .price{margin-top:auto;padding-top:12px;border-top:1px solid var(--border);color:var(--accent);font-size:1.125rem}
@media(min-width:720px){.pills{flex-wrap:wrap}h1{font-size:2.25rem}}`;

export const OFFER_STYLES = `${COMMON_STYLES}
.back{display:flex;align-items:center;align-self:flex-start;min-height:44px;margin:-12px 0 -12px -4px;font-size:.9375rem;font-weight:600;text-decoration:none}
.columns{display:grid;align-items:start;gap:16px}
.slides{display:flex;overflow-x:auto;border-radius:16px;scroll-snap-type:x mandatory;scrollbar-width:none}
.slides a{flex:0 0 100%;scroll-margin-top:100vh;scroll-snap-align:start}
.thumbnails{display:flex;gap:8px;overflow-x:auto}
.thumbnails a{flex:0 0 64px;overflow:hidden;border-radius:8px}
.illustration{aspect-ratio:16/9;border-radius:16px}
.price{color:var(--accent);font-size:1.5rem;line-height:1.2}
.seller{display:flex;align-items:center;gap:12px;line-height:1.3}
.seller p{display:flex;flex-direction:column;align-items:flex-start}
.avatar{display:grid;flex:none;place-items:center;width:44px;height:44px;border-radius:50%;font-weight:700}
.contact{display:grid;grid-template-columns:1fr 1fr;gap:8px}
.contact>:first-child{grid-column:span 2}
dl.card{padding-block:4px}
dl div{padding:12px 0;font-size:.9375rem}
dl div+div{border-top:1px solid var(--border)}
dd{font-weight:600;text-align:right}
@media(min-width:720px){.columns{grid-template-columns:3fr 2fr;gap:32px}.photos{position:sticky;top:16px}}`;
