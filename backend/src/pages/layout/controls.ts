import { html, type SafeHtml } from '@tonnebook/shared/html';
import { renderIcon, type PageIcon } from './icons';

export type PageTone = 'accent' | 'success' | 'warning' | 'danger';

export interface FormField {
  name: string;
  label: string;
  /** The default is `text`. */
  type?: 'text' | 'email' | 'password' | 'textarea';
  value?: string;
  hint?: string;
  errorMessage?: string;
  autocomplete?: string;
  minLength?: number;
  maxLength: number;
}

export interface LinkButton {
  label: string;
  url: string;
  icon?: PageIcon;
  isSecondary?: boolean;
}

/** Renders a required input with its label above, and its error or hint below. */
export function renderField(field: FormField): SafeHtml {
  const { name, type = 'text', errorMessage } = field;
  const note = errorMessage ?? field.hint;
  const attributes = [
    html` id="${name}" name="${name}" dir="auto" required`,
    html` minlength="${field.minLength ?? 0}" maxlength="${field.maxLength}"`,
    html` autocomplete="${field.autocomplete ?? 'off'}"`,
    note && html` aria-describedby="${name}-note"`,
    errorMessage && html` aria-invalid="true"`,
  ];
  const control =
    type === 'textarea'
      ? html`<textarea rows="3" ${attributes}>${field.value}</textarea>`
      : html`<input type="${type}" value="${field.value}" ${attributes} />`;
  return html`<div class="field">
    <label for="${name}">${field.label}</label>${control}
    ${note && html`<p id="${name}-note" class="${errorMessage ? 'error' : 'muted small'}">${note}</p>`}
  </div>`;
}

export function renderNotice(tone: PageTone, message: string): SafeHtml {
  const icon = renderIcon(tone === 'success' ? 'check' : 'alert');
  const role = tone === 'danger' ? 'alert' : 'status';
  return html`<p class="notice ${tone}" role="${role}">${icon}<span>${message}</span></p>`;
}

export function renderLinkButton({ label, url, icon, isSecondary }: LinkButton): SafeHtml {
  const className = isSecondary ? 'button secondary' : 'button';
  return html`<a class="${className}" href="${url}">${icon && renderIcon(icon)}${label}</a>`;
}
