import {
  buildCallUrl,
  buildWhatsAppUrl,
  type WhatsAppMessage,
} from '@tonnebook/shared/crm/phoneUrls';
import { AppError } from '@tonnebook/shared/errors';
import { Linking } from 'react-native';

async function openContactUrl(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch (error) {
    throw new AppError('contact-app-unavailable', `Linking.openURL failed: ${String(error)}`);
  }
}

/** Opens the dialler with `phone`. */
export function openPhoneCall(phone: string): Promise<void> {
  return openContactUrl(buildCallUrl(phone));
}

/** Opens a WhatsApp chat, with `message.text` typed in and not yet sent. */
export function openWhatsApp(message: WhatsAppMessage): Promise<void> {
  return openContactUrl(buildWhatsAppUrl(message));
}
