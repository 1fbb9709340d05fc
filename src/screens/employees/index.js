import { OWNER } from '@dalguji/core/roles.js';
import { EmployeesScreen } from './EmployeesScreen.js';

export const screens = [
  { name: 'Employees', component: EmployeesScreen, roles: OWNER },
];
