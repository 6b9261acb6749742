import type { EncodedFile } from '@tonnebook/shared/files';
import type { RecordLink } from '@tonnebook/shared/records/base';
import type { Member, Tenant } from '@tonnebook/shared/records/team';
import type { WriteContext } from '../context';

/** `member` is the sender. `operationId` identifies the email, so a replay sends nothing. */
export interface EmailContext extends WriteContext {
  tenant: Tenant;
  member: Member;
  operationId: string;
}

export interface EmailMessage {
  to: string;
  /** Written to the email log, so it must hold no code or token. */
  subject: string;
  paragraphs: string[];
  /** Shown in large type. Without `button` it is a short-lived code, and is not stored for retry. */
  code?: string;
  button?: { label: string; url: string };
  attachments?: EncodedFile[];
  related?: RecordLink;
  /** True when the body holds a code or link token, which must not be stored in readable form. */
  containsSecret?: boolean;
  /** True when the sender wrote the text. The sending limits then apply to their own address too. */
  isComposed?: boolean;
}

/** A complete email. A retry sends it unchanged. */
export interface RenderedEmail {
  fromName: string;
  replyTo: { name: string; address: string };
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments: EncodedFile[];
}
