import { ALL_ROLES } from '@tonnebook/shared/roles';
import { useTranslation } from 'react-i18next';
import type { PickerOption } from '../ui/pickerOptions';

/** The roles with their descriptions, the least privileged first. */
export function useRoleOptions(): PickerOption[] {
  const { t } = useTranslation();
  return [...ALL_ROLES].reverse().map((role) => ({
    value: role,
    label: t(`common.role.${role}`),
    description: t(`team.roleDescription.${role}`),
  }));
}
