import { OFFICE } from '@dalguji/core/roles.js';
import { ReportsScreen } from './ReportsScreen.js';

export const screens = [
  { name: 'Reports', component: ReportsScreen, roles: OFFICE },
];
