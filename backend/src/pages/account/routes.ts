import { ACCOUNT_PAGE_PATHS } from '../../services/team/accountEmails';
import { defineRoute, type PageRoute } from '../route';
import { showCancellationForm, submitCancellation } from './cancelDeletionPage';
import { showInvitation } from './invitationPage';
import { showResetForm, submitResetForm } from './passwordResetPage';

const { invitation, passwordReset, cancelDeletion } = ACCOUNT_PAGE_PATHS;

export const ACCOUNT_ROUTES: PageRoute[] = [
  defineRoute('GET', `${invitation}/:code`, showInvitation),
  defineRoute('GET', `${passwordReset}/:token`, showResetForm),
  defineRoute('POST', `${passwordReset}/:token`, submitResetForm),
  defineRoute('GET', `${cancelDeletion}/:token`, showCancellationForm),
  defineRoute('POST', `${cancelDeletion}/:token`, submitCancellation),
];
