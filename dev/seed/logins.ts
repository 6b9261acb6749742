import type { Role } from '@tonnebook/shared/roles';

export const TEST_PASSWORD = 'tonnebook-demo';

interface TestLogin {
  name: string;
  email: string;
  role: Role;
}

export const ADMIN_LOGIN: TestLogin = {
  name: 'Asha Nair',
  email: 'asha@gulfmetals.example',
  role: 'Admin',
};
export const MANAGER_LOGIN: TestLogin = {
  name: 'Daniel Okoro',
  email: 'daniel@gulfmetals.example',
  role: 'Manager',
};
export const TRADER_LOGINS: TestLogin[] = [
  { name: 'Omar Haddad', email: 'omar@gulfmetals.example', role: 'Trader' },
  { name: 'Priya Shah', email: 'priya@gulfmetals.example', role: 'Trader' },
  { name: 'Tom Baker', email: 'tom@gulfmetals.example', role: 'Trader' },
  { name: 'Wei Lim', email: 'wei@gulfmetals.example', role: 'Trader' },
];
export const SECOND_COMPANY_LOGIN: TestLogin = {
  name: 'Femke de Vries',
  email: 'femke@maasrecycling.example',
  role: 'Admin',
};
