import type { IoniconsIconName } from '@react-native-vector-icons/ionicons';
import { ADMIN_ROLES, MANAGER_ROLES, type Role } from '@tonnebook/shared/roles';
import type { navigation } from '../locales/en/navigation';
import type { Tone } from './theme';

export interface MenuItem {
  name: keyof typeof navigation.menu;
  href: string;
  icon: IoniconsIconName;
  tone?: Tone;
  /** Defaults to every role. */
  roles?: readonly Role[];
}

export const MORE_MENU: { name: keyof typeof navigation.sections; items: MenuItem[] }[] = [
  {
    name: 'sales',
    items: [
      { name: 'tasks', href: '/tasks', icon: 'checkbox-outline', tone: 'warning' },
      { name: 'customers', href: '/customers', icon: 'business-outline', tone: 'info' },
      { name: 'offers', href: '/offers', icon: 'images-outline', tone: 'copper' },
    ],
  },
  {
    name: 'reports',
    items: [
      { name: 'commission', href: '/commission', icon: 'wallet-outline', tone: 'primary' },
      { name: 'performance', href: '/performance', icon: 'podium-outline', tone: 'violet' },
    ],
  },
  {
    name: 'company',
    items: [
      { name: 'users', href: '/users', icon: 'people-outline', roles: ADMIN_ROLES },
      {
        name: 'policies',
        href: '/commission-policies',
        icon: 'receipt-outline',
        roles: ADMIN_ROLES,
      },
      { name: 'weights', href: '/scoring-weights', icon: 'options-outline', roles: ADMIN_ROLES },
      { name: 'branding', href: '/branding', icon: 'color-palette-outline', roles: ADMIN_ROLES },
      { name: 'grades', href: '/grades', icon: 'layers-outline' },
      { name: 'rates', href: '/exchange-rates', icon: 'swap-horizontal-outline' },
      { name: 'emailLog', href: '/email-log', icon: 'mail-outline' },
      {
        name: 'auditLog',
        href: '/audit-log',
        icon: 'shield-checkmark-outline',
        roles: MANAGER_ROLES,
      },
      { name: 'companyData', href: '/company-data', icon: 'server-outline', roles: ADMIN_ROLES },
    ],
  },
  {
    name: 'personal',
    items: [
      { name: 'account', href: '/account', icon: 'person-outline' },
      { name: 'unsentChanges', href: '/unsent-changes', icon: 'cloud-upload-outline' },
    ],
  },
];
