import { EVERYONE, OWNER } from '@dalguji/core/roles.js';
import { AboutScreen } from './AboutScreen.js';
import { BusinessDetailsScreen } from './BusinessDetailsScreen.js';
import { DeleteAccountScreen } from './DeleteAccountScreen.js';
import { SettingsScreen } from './SettingsScreen.js';

export const screens = [
  { name: 'Settings', component: SettingsScreen, roles: EVERYONE },
  { name: 'BusinessDetails', component: BusinessDetailsScreen, roles: OWNER },
  { name: 'About', component: AboutScreen, roles: EVERYONE },
  { name: 'DeleteAccount', component: DeleteAccountScreen, roles: EVERYONE },
];
