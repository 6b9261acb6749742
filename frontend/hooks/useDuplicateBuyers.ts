import type { DuplicateBuyers } from '@tonnebook/shared/commands/crm';
import type { ContactFields } from '@tonnebook/shared/records/crm';
import { useServices } from '../contexts/ServicesContext';
import { requestConfirmation } from '../services/confirmation';
import { i18n } from '../services/i18n';
import { useIsOnline } from './useConnection';

const CHECK_TIMEOUT_MS = 4_000;

/** Returns the warning to show, or `undefined` when there is no likely duplicate. */
export function formatDuplicateWarning({
  matches: [match],
  hasHiddenMatch,
}: DuplicateBuyers): string | undefined {
  if (match) return i18n.t(`crm.duplicate.${match.type}`, { company: match.company });
  return hasHiddenMatch ? i18n.t('crm.duplicate.hidden') : undefined;
}

/**
 * Returns a function that asks before a likely duplicate is saved. The check is advisory: offline,
 * or when it fails, saving goes ahead.
 */
export function useDuplicateConfirmation(): (contact: ContactFields) => Promise<void> {
  const { commands } = useServices();
  const isOnline = useIsOnline();
  return async ({ company, email, phone }) => {
    if (!isOnline) return;
    const message = await commands
      .executeCommand(
        'findDuplicateBuyers',
        { company, email, phone },
        { timeoutMs: CHECK_TIMEOUT_MS },
      )
      .then(formatDuplicateWarning, () => undefined);
    if (!message) return;
    await requestConfirmation({
      title: i18n.t('crm.duplicate.title'),
      message,
      confirmLabel: i18n.t('crm.duplicate.confirm'),
    });
  };
}
