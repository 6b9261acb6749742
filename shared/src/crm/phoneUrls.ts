export interface WhatsAppMessage {
  /** Without it, WhatsApp asks for the recipient. */
  phone?: string;
  text?: string;
}

/** Drops separators, and the trunk prefix of a number written as `+44 (0)20 7946 0000`. */
function normalizePhone(phone: string): string {
  return phone.replace(/(\d\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');
}

export function buildCallUrl(phone: string): string {
  return `tel:${normalizePhone(phone)}`;
}

/** wa.me takes the international number without its `+` or `00` prefix. */
export function buildWhatsAppUrl({ phone = '', text }: WhatsAppMessage): string {
  const query = text ? `?text=${encodeURIComponent(text)}` : '';
  return `https://wa.me/${normalizePhone(phone).replace(/^(\+|00)/, '')}${query}`;
}
