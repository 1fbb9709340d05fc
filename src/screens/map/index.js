import { EVERYONE } from '@dalguji/core/roles.js';
import { ClientPinScreen } from './ClientPinScreen.js';

export const screens = [
  { name: 'ClientPin', component: ClientPinScreen, roles: EVERYONE },
];
