import { defineString } from 'firebase-functions/params';
import type { LinkButton } from '../layout/controls';

const APP_SCHEME = 'tonnebook';
const WEB_APP_URL = defineString('WEB_APP_URL', {
  default: '',
  description: 'The URL of the web app, without a trailing slash; empty if none is deployed',
});

/** Returns the buttons that open `path` in the phone app and, if one is deployed, the web app. */
export function buildAppButtons(path: string): LinkButton[] {
  const appButton = { label: 'Open the Tonnebook app', url: `${APP_SCHEME}://${path}` };
  const webAppUrl = WEB_APP_URL.value();
  if (!webAppUrl) return [appButton];
  return [
    appButton,
    { label: 'Continue in the browser', url: `${webAppUrl}/${path}`, isSecondary: true },
  ];
}
