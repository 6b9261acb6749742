import type { KycDocument, KycSubmission } from '@tonnebook/shared/records/kyc';
import { EMPTY_KYC_DRAFT, saveKycCase } from '../../services/kyc/kycCases';
import { removeUnusedKycDocuments } from '../../services/kyc/kycDocuments';
import { buildKycUrl } from '../../services/kyc/kycLinks';
import { markLinkTokenUsed } from '../../services/linkTokens';
import { notifyOwnerAndManagers } from '../../services/notifications/notifyOwnerAndManagers';
import type { RecordTransaction } from '../../services/recordTransaction';
import {
  buildRedirect,
  getFormText,
  readFormData,
  type PageRequest,
  type PageResponse,
} from '../route';
import { renderKycForm } from './formPage';
import { readKycDetails, validateKycSubmission } from './kycFields';
import { runInKycSession, type KycSession } from './kycSession';
import { MAX_KYC_DOCUMENTS, storeKycUploads } from './kycUploads';

function buildDraft(
  previousDraft: KycSubmission,
  form: FormData,
  newDocuments: KycDocument[],
): KycSubmission {
  // A file's id derives from its content, so a repeated upload replaces the first.
  const documentsById = new Map(
    [...previousDraft.documents, ...newDocuments].map((document) => [document.id, document]),
  );
  documentsById.delete(getFormText(form, 'remove'));
  return {
    details: readKycDetails(form),
    documents: [...documentsById.values()].slice(0, MAX_KYC_DOCUMENTS),
  };
}

async function recordSubmission(
  transaction: RecordTransaction,
  { link, customer }: KycSession,
  submission: KycSubmission,
): Promise<void> {
  saveKycCase(transaction, customer.id, { draft: EMPTY_KYC_DRAFT, submission });
  markLinkTokenUsed(transaction, link);
  transaction.updateRecord('customers', customer.id, {
    kycStatus: 'Submitted',
    kycSubmittedAt: transaction.context.now,
    kycLinkExpiresAt: null,
    kycRejectionReason: '',
  });

  await notifyOwnerAndManagers(transaction, customer.ownerId, {
    title: 'KYC submitted',
    body: `${customer.company} sent its details and documents for review.`,
    link: { collection: 'customers', id: customer.id },
  });
}

/** Handles the Upload, Remove and Submit buttons. Each saves what has been typed and chosen. */
export async function postKycForm(request: PageRequest<'token'>): Promise<PageResponse> {
  const sessionOrPage = await runInKycSession(request, (session) => session);
  if ('status' in sessionOrPage) return sessionOrPage;
  const form = await readFormData(request);
  const uploads = await storeKycUploads(sessionOrPage, form, request.now);
  const isSubmitting = !form.has('upload') && !form.has('remove');

  const response = await runInKycSession(request, async (session, transaction) => {
    const draft = buildDraft(session.kycCase.draft, form, uploads.documents);
    const errors = isSubmitting ? validateKycSubmission(draft) : {};
    if (uploads.errorMessages.length > 0) errors.documents = uploads.errorMessages.join('\n');
    const hasErrors = Object.keys(errors).length > 0;
    const url = buildKycUrl(session.token);
    if (isSubmitting && !hasErrors) {
      await recordSubmission(transaction, session, draft);
      return buildRedirect(`${url}/submitted`);
    }
    const kycCase = { ...session.kycCase, draft };
    saveKycCase(transaction, session.customer.id, kycCase);
    return hasErrors ? renderKycForm({ ...session, kycCase }, errors) : buildRedirect(url);
  });

  const { tenant, customer } = sessionOrPage;
  if (isSubmitting || form.has('remove')) await removeUnusedKycDocuments(tenant.id, customer.id);
  return response;
}
