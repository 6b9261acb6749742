import type { LaunchOptions } from '@playwright/test';
import { LOOPBACK_HOST } from './addresses';
import { getChromiumPath } from './prerequisites';

/** The installed Chromium, with name resolution turned off so that all traffic stays on loopback. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: getChromiumPath(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
    ],
  };
}
