import { formatPercent } from '@tonnebook/shared/format';
import type { Receivable } from '@tonnebook/shared/records/billing';
import type { Member, Tenant } from '@tonnebook/shared/records/team';
import { i18n } from '../i18n';

/** Such as `Advance 20%` or `Shipment 1`. */
export function formatReceivablePurpose({
  kind,
  advancePercent,
  shipmentNumber,
  description,
}: Receivable): string {
  if (kind === 'Proforma')
    return i18n.t('billing.advanceTitle', { percent: formatPercent(advancePercent) });
  return kind === 'Invoice'
    ? i18n.t('shipments.numbered', { sequenceNumber: shipmentNumber })
    : description;
}

/** The text of a payment reminder, for email and WhatsApp alike. */
export function buildReminderText(
  { number, dueDate, currency, balance }: Receivable,
  recipientName: string,
  { member, tenant }: { member: Member; tenant: Tenant },
): string {
  const bank = tenant.bankDetails;
  const details =
    bank &&
    [bank.accountName, bank.bankName, bank.accountNumber, bank.swiftCode]
      .filter(Boolean)
      .join(', ');
  return [
    i18n.t('billing.reminder.greeting', { name: recipientName }),
    i18n.t('billing.reminder.request', { number, dueDate, currency, balance }),
    details && i18n.t('billing.reminder.bank', { details }),
    i18n.t('billing.reminder.closing', { senderName: member.name, companyName: tenant.name }),
  ]
    .filter(Boolean)
    .join('\n\n');
}
