import { OWNER } from '@dalguji/core/roles.js';
import { BackupScreen } from './BackupScreen.js';

export const screens = [
  { name: 'Backup', component: BackupScreen, roles: OWNER },
];
