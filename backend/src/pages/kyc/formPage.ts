import { getBusinessDate } from '@tonnebook/shared/dates';
import { formatDate } from '@tonnebook/shared/format';
import { html, type SafeHtml } from '@tonnebook/shared/html';
import { formatDocumentSummary } from '@tonnebook/shared/portal/kyc';
import type { KycDocument } from '@tonnebook/shared/records/kyc';
import { buildKycUrl } from '../../services/kyc/kycLinks';
import { renderField, renderNotice } from '../layout/controls';
import { renderIcon } from '../layout/icons';
import { renderPage } from '../layout/page';
import type { PageResponse } from '../route';
import { KYC_STYLES } from './formStyles';
import { KYC_FIELDS, type KycErrors } from './kycFields';
import type { KycSession } from './kycSession';
import { MAX_DOCUMENT_SIZE_TEXT, MAX_KYC_DOCUMENTS, MIME_TYPES_BY_EXTENSION } from './kycUploads';
import { UPLOAD_SCRIPT } from './uploadScript';

function renderDocument(document: KycDocument, formUrl: string): SafeHtml {
  return html`<li>
    <span class="chip accent">${renderIcon('document')}</span>
    <p>
      <b dir="auto">${document.fileName}</b>
      <span class="muted small">${formatDocumentSummary(document)}</span>
    </p>
    <button
      name="remove"
      value="${document.id}"
      formaction="${formUrl}#documents"
      formnovalidate
      aria-label="Remove ${document.fileName}"
    >
      Remove
    </button>
  </li>`;
}

/** The input takes one file, which keeps a request far below the platform's 32 MB limit. */
function renderDocumentsSection(
  documents: KycDocument[],
  errorMessage: string | undefined,
  formUrl: string,
): SafeHtml {
  const acceptedTypes = [...new Set(Object.values(MIME_TYPES_BY_EXTENSION))].join(',');
  return html`<section id="documents" class="card stack">
    <h2><span class="chip accent" aria-hidden="true">2</span>Documents</h2>
    <p class="muted small">
      For example your trade licence, tax certificate and a director’s ID. Up to
      ${MAX_KYC_DOCUMENTS} PDF, JPEG or PNG files of ${MAX_DOCUMENT_SIZE_TEXT} each.
    </p>
    <ul id="document-list" ${documents.length === 0 && 'hidden'}>
      ${documents.map((document) => renderDocument(document, formUrl))}
    </ul>
    <label id="upload-status" class="small" hidden><span></span><progress></progress></label>
    <p id="upload-errors" class="error multiline" role="alert">${errorMessage}</p>
    <div id="picker" class="stack tight" ${documents.length >= MAX_KYC_DOCUMENTS && 'hidden'}>
      <label class="dropzone">
        <span>${renderIcon('upload')}Add documents</span>
        <input type="file" name="document" accept="${acceptedTypes}" />
      </label>
      <button
        class="button secondary"
        name="upload"
        formaction="${formUrl}#documents"
        formnovalidate
      >
        Upload this file
      </button>
    </div>
  </section>`;
}

export function renderKycForm(session: KycSession, errors: KycErrors): PageResponse {
  const { tenant, customer, link } = session;
  const { details, documents } = session.kycCase.draft;
  const formUrl = buildKycUrl(session.token);
  const hasErrors = Object.keys(errors).length > 0;
  const expiryDate = formatDate(getBusinessDate(link.expiresAt, tenant.timeZone));
  const notices = [
    customer.kycRejectionReason &&
      renderNotice('warning', `Please correct this: ${customer.kycRejectionReason}`),
    hasErrors && renderNotice('danger', 'Not submitted yet. Check the parts marked in red.'),
  ];
  const fields = KYC_FIELDS.map((field) =>
    renderField({ ...field, value: details[field.name], errorMessage: errors[field.name] }),
  );
  // The Enter key presses a form's first button. A disabled one stops it from pressing Remove.
  const content = html`<div class="stack tight">
      <h1>Verify your company</h1>
      <p class="muted">
        <bdi>${tenant.name}</bdi> needs a few details of <b dir="auto">${customer.company}</b>
        before you trade. It takes about five minutes.
      </p>
    </div>
    ${notices}
    <form class="stack" method="post" action="${formUrl}" enctype="multipart/form-data" novalidate>
      <button disabled hidden></button>
      <section class="card stack">
        <h2><span class="chip accent" aria-hidden="true">1</span>Company details</h2>
        ${fields}
      </section>
      ${renderDocumentsSection(documents, errors.documents, formUrl)}
      <button class="button">Submit for review</button>
    </form>
    <p class="privacy muted small">
      ${renderIcon('lock')}
      <span>
        What you send is shared only with <bdi>${tenant.name}</bdi>. This link works until
        ${expiryDate}.
      </span>
    </p>`;
  return renderPage({
    tenant,
    status: hasErrors ? 422 : 200,
    title: 'Verify your company',
    content,
    styles: KYC_STYLES,
    script: UPLOAD_SCRIPT,
  });
}
