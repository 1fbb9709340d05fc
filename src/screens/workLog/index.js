import { EVERYONE } from '@dalguji/core/roles.js';
import { WorkLogScreen } from './WorkLogScreen.js';
import { WorkLogFormScreen } from './WorkLogFormScreen.js';

export const screens = [
  { name: 'WorkLog', component: WorkLogScreen, roles: EVERYONE },
  { name: 'WorkLogForm', component: WorkLogFormScreen, roles: EVERYONE },
];
