import { OFFICE } from '@dalguji/core/roles.js';
import { ClientFormScreen } from './ClientFormScreen.js';
import { ClientScreen } from './ClientScreen.js';
import { ClientsScreen } from './ClientsScreen.js';

export const screens = [
  { name: 'Clients', component: ClientsScreen, roles: OFFICE },
  { name: 'ClientForm', component: ClientFormScreen, roles: OFFICE },
  { name: 'Client', component: ClientScreen, roles: OFFICE },
];
