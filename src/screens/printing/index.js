import { EVERYONE } from '@dalguji/core/roles.js';
import { PrinterSettingsScreen } from './PrinterSettingsScreen.js';

export const screens = [
  {
    name: 'PrinterSettings',
    component: PrinterSettingsScreen,
    roles: EVERYONE,
  },
];
