import { crmCommands } from '@tonnebook/shared/commands/crm';
import { LINKED_COLLECTIONS, type ContactFields } from '@tonnebook/shared/records/crm';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommandQuery } from '../../hooks/data/useCommandQuery';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { formatDuplicateWarning } from '../../hooks/useDuplicateBuyers';
import { openRecord } from '../../utils/navigation';
import Notice from '../ui/Notice';

/** Warns as soon as the enclosing form's company name is that of an existing lead or customer. */
export default function DuplicateNotice(): ReactElement | null {
  const { t } = useTranslation();
  const company = useDebouncedValue(useWatch<ContactFields, 'company'>({ name: 'company' }).trim());
  const input = { company, email: '', phone: '' };
  const duplicates = useCommandQuery('findDuplicateBuyers', input, {
    isPersisted: false,
    isEnabled: crmCommands.findDuplicateBuyers.input.safeParse(input).success,
  }).data;
  const message = duplicates && formatDuplicateWarning(duplicates);
  if (!message) return null;

  const [match] = duplicates.matches;
  const openAction = match && {
    label: t('crm.duplicate.open'),
    onPress: () => openRecord({ collection: LINKED_COLLECTIONS[match.type], id: match.id }),
  };
  return <Notice message={message} action={openAction} />;
}
