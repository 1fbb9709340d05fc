import { EVERYONE } from '@dalguji/core/roles.js';
import { AttentionScreen } from './AttentionScreen.js';
import { SyncStatusScreen } from './SyncStatusScreen.js';

export const screens = [
  { name: 'SyncStatus', component: SyncStatusScreen, roles: EVERYONE },
  { name: 'Attention', component: AttentionScreen, roles: EVERYONE },
];
