export const KYC_STYLES = `
h2,#document-list li{display:flex;align-items:center;gap:12px}
.chip{display:grid;flex:none;place-items:center;width:36px;height:36px;border-radius:50%;font-size:.9375rem}
#documents{scroll-margin-top:16px}
#document-list li{padding:8px 0;border-top:1px solid var(--border)}
#document-list li:last-child{padding-bottom:0}
#document-list p{display:flex;flex:1;flex-direction:column;align-items:flex-start;font-size:.9375rem;line-height:1.35}
#document-list button{flex:none;min-height:44px;padding:0 4px;border:0;background:none;color:var(--danger);font:inherit;font-size:.8125rem;font-weight:600;cursor:pointer}
#upload-errors:empty{position:absolute}
progress{display:block;width:100%;accent-color:var(--accent)}
.dropzone{position:relative;display:flex;flex-direction:column;align-items:center;gap:8px;padding:20px 12px;border:1.5px dashed var(--accent);border-radius:12px;cursor:pointer}
.dropzone:focus-within{outline:2px solid var(--accent);outline-offset:2px}
.dropzone span{display:flex;align-items:center;gap:8px;color:var(--accent);font-weight:700}
.dropzone input{max-width:100%;color:var(--muted);font:inherit;font-size:.8125rem}
.dropzone input[multiple]{position:absolute;inset:0;width:100%;height:100%;opacity:0;cursor:pointer}
::file-selector-button{min-height:44px;margin-right:8px;padding:0 12px;border:1px solid var(--border);border-radius:12px;background:var(--input);color:var(--text);font:inherit;font-weight:600}
.privacy{display:flex;gap:8px}`;
