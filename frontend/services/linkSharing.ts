import { AppError } from '@tonnebook/shared/errors';
import { setStringAsync } from 'expo-clipboard';
import { Linking, Share } from 'react-native';
import { CancellationError } from './errorMessages';
import { i18n } from './i18n';
import { showToast } from './toast';

/** Android ignores `url`, so the link belongs in `message`. */
export async function openShareMenu(title: string, message: string): Promise<void> {
  await Share.share({ title, message }, { subject: title }).catch((error: Error) => {
    // A browser rejects when its menu is dismissed, and when it has none.
    if (error.name === 'AbortError') throw new CancellationError('The share menu was dismissed');
    throw new AppError('share-menu-unavailable', `Share.share failed: ${error.message}`);
  });
}

/** LinkedIn takes no text. It builds the post from the page's preview tags. */
export async function shareOnLinkedIn(url: string): Promise<void> {
  await Linking.openURL(
    `https://www.linkedin.com/sharing/share-offsite/?url=${encodeURIComponent(url)}`,
  );
}

export async function openMailApp(subject: string, body: string): Promise<void> {
  const url = `mailto:?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
  await Linking.openURL(url).catch((error: Error) => {
    throw new AppError('contact-app-unavailable', `No app opens mailto URLs: ${error.message}`);
  });
}

export async function copyLink(url: string): Promise<void> {
  await setStringAsync(url);
  showToast(i18n.t('portal.share.copied'));
}
