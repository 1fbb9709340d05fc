import { OFFICE } from '@dalguji/core/roles.js';
import { ImportScreen } from './ImportScreen.js';

export const screens = [
  { name: 'Import', component: ImportScreen, roles: OFFICE },
];
