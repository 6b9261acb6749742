import { authenticateAsync } from 'expo-local-authentication';
import { i18n } from './i18n';

/** Shows the system's face or fingerprint prompt, which falls back to the device passcode. */
export async function verifyDeviceOwner(): Promise<boolean> {
  const { success } = await authenticateAsync({
    promptMessage: i18n.t('team.appLock.prompt'),
    cancelLabel: i18n.t('common.cancel'),
  });
  return success;
}
