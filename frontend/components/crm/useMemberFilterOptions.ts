import { useTranslation } from 'react-i18next';
import { useMembers } from '../../hooks/useMembers';
import type { PickerOption } from '../ui/pickerOptions';

/** "Everyone", whose value is the empty string, and then every member, deactivated ones included. */
export function useMemberFilterOptions(): PickerOption[] {
  const { t } = useTranslation();
  const members = useMembers().data ?? [];
  return [
    { value: '', label: t('crm.everyone') },
    ...members.map(({ id, name }) => ({ value: id, label: name })),
  ];
}
